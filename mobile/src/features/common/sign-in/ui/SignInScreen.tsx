import { StyleSheet } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { BellMark, LanguageSwitch, Screen, Stack, Text } from '@/shared/ui';
import { useCodeRequest } from '../model/useCodeRequest';
import { formatPhone } from '../lib/formatPhone';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';

export function SignInScreen() {
  const { t } = useTranslation(['signIn', 'common']);
  const codeRequest = useCodeRequest();
  const { sentCode } = codeRequest;
  return (
    <Screen background="card" testID="sign-in-screen">
      <Stack gap="xxl" padding="sm" justify="center" style={styles.content}>
        <Stack gap="sm" align="center">
          <BellMark />
          <Text role="heading" variant="hero" tone="brand">
            {t('common:appName')}
          </Text>
          <Text tone="secondary" align="center">
            {sentCode ? t('code.sentTo', { phone: formatPhone(sentCode.phone) }) : t('tagline')}
          </Text>
        </Stack>
        {sentCode ? (
          <CodeForm key={sentCode.resendAt} sentCode={sentCode} codeRequest={codeRequest} />
        ) : (
          <PhoneForm codeRequest={codeRequest} />
        )}
      </Stack>
      <Stack align="center">
        <LanguageSwitch />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
