import { collections } from '@camelbell/domain';
import { useEffect } from 'react';
import { useDeletedAccountSignOut } from '@/features/common/delete-account';
import { useLiveDocument } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { CurrentUserContext, useSessionUserId } from '@/shared/session';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { AuthNavigator } from './navigation/AuthNavigator';
import { SignedInApp } from './SignedInApp';

/** Shows Sign in, or the signed-in app once the user's document is at hand. */
export function SessionGate() {
  const { crashReporter } = useDevice();
  const userId = useSessionUserId();
  const userState = useLiveDocument(collections.users, userId);
  const user = userState.data;
  useDeletedAccountSignOut(userState);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  if (userId === null) return <AuthNavigator step="SignIn" />;
  if (!user) return <AccountLoadingScreen state={userState} />;
  return (
    <CurrentUserContext value={user}>
      <SignedInApp key={user.id} />
    </CurrentUserContext>
  );
}
