import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import { Notice } from '@/shared/ui';

const STATUS_TONES = { unverified: 'warning', pending: 'progress', rejected: 'danger' } as const;

export function VerificationNotice() {
  const { t } = useTranslation(['errors', 'navigation']);
  const navigation = useAppNavigation();
  const { verify_status: status } = useCurrentUser();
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
