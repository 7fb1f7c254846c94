import { collections } from '@camelbell/domain';
import { useDeletedAccountSignOut } from '@/features/common/delete-account';
import { useLiveDocument } from '@/shared/api';
import { CurrentUserContext, useSessionUserId } from '@/shared/session';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { AuthNavigator } from './navigation/AuthNavigator';
import { SignedInApp } from './SignedInApp';

/** Shows Sign in, or the signed-in app once the user's document has loaded. */
export function SessionGate() {
  const userId = useSessionUserId();
  const userState = useLiveDocument(collections.users, userId);
  const user = userState.data;
  useDeletedAccountSignOut(userState);

  if (userId === null) return <AuthNavigator step="SignIn" />;
  if (!user) return <AccountLoadingScreen state={userState} />;
  return (
    <CurrentUserContext value={user}>
      <SignedInApp key={user.id} />
    </CurrentUserContext>
  );
}
