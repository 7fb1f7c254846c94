import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import { Notice } from '@/shared/ui';

const STATUS_TONES = { unverified: 'warning', pending: 'progress', rejected: 'danger' } as const;

/** Says why the account cannot post, quote or pay, and leads to the remedy. */
export function VerificationNotice() {
  const { t } = useTranslation(['errors', 'navigation', 'supportChat']);
  const navigation = useAppNavigation();
  const { verify_status: status, suspended: isSuspended } = useCurrentUser();

  if (isSuspended) {
    return (
      <Notice
        tone="danger"
        message={t('refusal.account_suspended')}
        action={{
          label: t('supportChat:title'),
          onPress: () => navigation.navigate('SupportChat'),
        }}
      />
    );
  }
  if (status === 'verified') return null;

  return (
    <Notice
      tone={STATUS_TONES[status]}
      message={t(`notVerified.${status}`)}
      action={{
        label: t(`navigation:verificationGate.open.${status}`),
        onPress: () => navigation.navigate('Verification'),
      }}
      testID="verification-notice"
    />
  );
}
