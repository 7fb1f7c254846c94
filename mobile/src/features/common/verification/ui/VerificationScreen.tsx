import { useCurrentUser } from '@/shared/session';
import { VerificationForm } from './VerificationForm';
import { VerificationStatus } from './VerificationStatus';

export function VerificationScreen() {
  const { verify_status: status } = useCurrentUser();
  if (status === 'pending' || status === 'verified') return <VerificationStatus status={status} />;
  return <VerificationForm />;
}
