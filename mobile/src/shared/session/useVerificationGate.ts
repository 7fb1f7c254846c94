import { useTranslation } from '../i18n';
import { useAppNavigation } from '../navigation';
import { useConfirm } from '../ui';
import { useCurrentUser } from './currentUser';

/**
 * `requireVerification()` returns true for a verified user. Otherwise it returns false and shows a
 * prompt that leads to the Verification screen.
 */
export function useVerificationGate() {
  const { t } = useTranslation(['navigation', 'errors']);
  const { verify_status: status } = useCurrentUser();
  const confirm = useConfirm();
  const navigation = useAppNavigation();

  function requireVerification(): boolean {
    if (status === 'verified') return true;
    void confirm({
      title: t(`verificationGate.title.${status}`),
      body: t(`errors:notVerified.${status}`),
      confirmLabel: t(`verificationGate.open.${status}`),
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.navigate('Verification');
    });
    return false;
  }

  return { isVerified: status === 'verified', requireVerification };
}
