import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { ListGroup, ListRow, Notice, Stack } from '@/shared/ui';
import { useLocationAccess } from '../model/useLocationAccess';

export function LocationGroup() {
  const { t } = useTranslation('settings');
  const role = useRole();
  const { permission, changePermission } = useLocationAccess();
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
      </ListGroup>
      <Notice tone="neutral" icon="battery-half" message={t(`location.note.${role}`)} />
    </Stack>
  );
}
