import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

export function RepostButton({ loadId }: { loadId: string }) {
  const { t } = useTranslation('shipments');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="repeat"
      label={t('postAgain')}
      onPress={() => navigation.navigate('PostLoad', { repostLoadId: loadId })}
    />
  );
}
