import { signOut } from 'firebase/auth';
import { findRefusal, useApi } from '../api/client';
import { useCallQuery } from '../api/queries';
import iconUrl from '../assets/icon.png';
import { SignInLayout } from '../features/signIn/SignInLayout';
import { SignInPage } from '../features/signIn/SignInPage';
import { useTranslation } from '../i18n';
import { Button, ConfirmationHost, LoadingState, Notice, QueryView, ToastHost } from '../ui';
import { useSessionStore } from './sessionStore';
import { StaffLayout } from './StaffLayout';

function StaffGate() {
  const { t } = useTranslation();
  const { auth } = useApi();
  const profileQuery = useCallQuery('getStaffProfile', {}, { staleTime: 'static' });

  if (profileQuery.isPending) return <LoadingState />;
  if (profileQuery.data) return <StaffLayout staffName={profileQuery.data.name} />;
  return (
    <SignInLayout>
      {findRefusal(profileQuery.error)?.code === 'forbidden' ? (
        <Notice tone="danger">{t('errors.forbidden')}</Notice>
      ) : (
        <QueryView query={profileQuery}>{() => null}</QueryView>
      )}
      <Button onClick={() => void signOut(auth)}>{t('signIn.changePhone')}</Button>
    </SignInLayout>
  );
}

export function Root() {
  const { t } = useTranslation();
  const { status } = useSessionStore();
  return (
    <>
      <title>{t('common.title')}</title>
      <link rel="icon" href={iconUrl} />
      {status === 'restoring' && <LoadingState />}
      {status === 'signed_out' && <SignInPage />}
      {status === 'signed_in' && <StaffGate />}
      <ConfirmationHost />
      <ToastHost />
    </>
  );
}
