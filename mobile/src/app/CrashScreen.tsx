import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTranslation } from '@/shared/i18n';
import { EmptyState, Screen, Stack } from '@/shared/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('errors');
  return (
    <SafeAreaProvider>
      <Screen testID="crash-screen">
        <Stack flex justify="center">
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('crash.title')}
            body={t('crash.message')}
            action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
          />
        </Stack>
      </Screen>
    </SafeAreaProvider>
  );
}
