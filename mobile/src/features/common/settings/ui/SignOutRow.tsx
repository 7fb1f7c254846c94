import { useTranslation } from '@/shared/i18n';
import { signOut, useRole } from '@/shared/session';
import { ListRow, useConfirm } from '@/shared/ui';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const role = useRole();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      body: t(`signOut.${role}`),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('signOut.action')}
      onPress={() => void confirmSignOut()}
    />
  );
}
