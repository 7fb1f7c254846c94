import { useErrorMessage, type QueryState } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { signOut } from '@/shared/session';
import { BellMark, Button, ErrorState, Screen, Spinner, Stack } from '@/shared/ui';

/** Shown after sign-in until the user's document has been read once. */
export function AccountLoadingScreen({ state }: { state: QueryState<unknown> }) {
  const { t } = useTranslation('navigation');
  const getErrorMessage = useErrorMessage();
  if (state.status === 'failed') {
    return (
      <Screen background="card">
        <ErrorState body={getErrorMessage(state.error)} onRetry={state.retry} />
        <Button variant="ghost" label={t('signOut')} onPress={() => void signOut()} />
      </Screen>
    );
  }
  return (
    <Screen background="card">
      <Stack flex gap="xxl" align="center" justify="center">
        <BellMark />
        <Spinner />
      </Stack>
    </Screen>
  );
}
