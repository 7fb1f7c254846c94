import { QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import {
  BottomBar,
  Button,
  ErrorNotice,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  TopBar,
} from '@/shared/ui';
import { useAccountDeletion } from '../model/useAccountDeletion';
import { BlockerRow } from './BlockerRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation('deleteAccount');
  const navigation = useAppNavigation();
  const role = useRole();
  const deletion = useAccountDeletion();
  const { blockers, openOrder, forfeitWarning, errorMessage } = deletion;
  const effects = [
    { key: 'data', icon: 'person-remove-outline' },
    { key: role, icon: 'close-circle-outline' },
    { key: 'records', icon: 'receipt-outline' },
  ] as const;

  return (
    <Screen
      testID="delete-account-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} />}
      bottomBar={
        <BottomBar summary={<ErrorNotice message={errorMessage} />}>
          <Button
            variant="danger"
            label={t('title')}
            disabled={!deletion.canDelete}
            loading={deletion.isPending}
            onPress={() => void deletion.confirmDeletion()}
          />
        </BottomBar>
      }
    >
      <QueryView state={deletion.walletState}>
        {(wallet) => (
          <>
            {blockers.length > 0 && (
              <>
                <Notice tone="warning" message={t('blockedNotice')} />
                <ListGroup title={t('blockersTitle')}>
                  {blockers.map((blocker) => (
                    <BlockerRow
                      key={blocker}
                      blocker={blocker}
                      wallet={wallet}
                      openOrder={openOrder}
                    />
                  ))}
                </ListGroup>
              </>
            )}
            {forfeitWarning !== undefined && <Notice tone="warning" message={forfeitWarning} />}
            <ListGroup title={t('effectsTitle')}>
              {effects.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  leading={<Icon name={icon} tone="secondary" />}
                  title={t(`effects.${key}.title`)}
                  subtitle={t(`effects.${key}.body`)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
