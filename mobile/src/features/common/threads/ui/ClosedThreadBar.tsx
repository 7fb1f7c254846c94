import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { BottomBar, Button, Text } from '@/shared/ui';

export function ClosedThreadBar() {
  const { t } = useTranslation('threads');
  const navigation = useAppNavigation();
  const role = useRole();
  return (
    <BottomBar>
      <Text tone="secondary" align="center">
        {t('composer.closed')}
      </Text>
      {role === 'driver' && (
        <Button
          variant="secondary"
          label={t('composer.findLoads')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Board' })}
        />
      )}
    </BottomBar>
  );
}
