import { QueryView } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { ErrorNotice, ListGroup, LoadingState, Stack, SwitchRow } from '@/shared/ui';
import { useNotificationSettings } from '../model/useNotificationSettings';

export function NotificationGroup() {
  const { t } = useTranslation('settings');
  const { pushChannel } = useDevice();
  const { state, canEdit, updatePreferences, errorMessage } = useNotificationSettings();
  return (
    <QueryView state={state} loading={<LoadingState cardCount={1} />}>
      {(preferences) => (
        <Stack gap="sm">
          <ListGroup title={t('notifications.title')}>
            <SwitchRow
              inset
              icon="chatbox-outline"
              label={t('notifications.sms')}
              hint={t(
                preferences.sms_enabled ? 'notifications.smsHint' : 'notifications.smsOffHint',
              )}
              value={preferences.sms_enabled}
              disabled={!canEdit}
              onChange={(sms_enabled) => updatePreferences({ sms_enabled })}
            />
            {pushChannel && (
              <SwitchRow
                inset
                icon="notifications-outline"
                label={t('notifications.inApp')}
                hint={t('notifications.inAppHint')}
                value={preferences.push_enabled}
                disabled={!canEdit}
                onChange={(push_enabled) => updatePreferences({ push_enabled })}
              />
            )}
          </ListGroup>
          <ErrorNotice message={errorMessage} />
        </Stack>
      )}
    </QueryView>
  );
}
