import {
  refreshLocationAccess,
  setIsForegroundOnly,
  useDevice,
  useLocationAccess,
} from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { ListGroup, ListRow, Notice, Stack, SwitchRow } from '@/shared/ui';

export function LocationGroup() {
  const { t } = useTranslation('settings');
  const role = useRole();
  const { location } = useDevice();
  const access = useLocationAccess();
  const permission = access?.permission;

  /** iOS lists a permission in its settings only after the app has asked for it. */
  async function changePermission(): Promise<void> {
    if (permission === 'undetermined') await location.requestForegroundPermission();
    else await location.openSettings();
    await refreshLocationAccess();
  }

  return (
    <Stack gap="sm">
      <ListGroup title={t('location.title')}>
        <ListRow
          icon="location-outline"
          title={t('location.access')}
          subtitle={t(permission === 'undetermined' ? 'location.request' : 'location.openSettings')}
          value={permission && t(`location.permission.${permission}`)}
          onPress={() => void changePermission()}
        />
        {role === 'driver' && access && (
          <SwitchRow
            inset
            icon="phone-portrait-outline"
            label={t('location.whileUsing')}
            hint={t('location.whileUsingHint')}
            value={access.isForegroundOnly}
            onChange={setIsForegroundOnly}
          />
        )}
      </ListGroup>
      <Notice tone="neutral" icon="battery-half" message={t(`location.note.${role}`)} />
    </Stack>
  );
}
