import { SECOND_MS, signInCodeSchema } from '@camelbell/domain';
import * as v from 'valibot';
import { useAction, useNow } from '@/shared/api';
import { useAndroidBackButton } from '@/shared/hooks';
import { useTranslation } from '@/shared/i18n';
import { signInWithCode } from '@/shared/session';
import { Button, ErrorNotice, Row, Stack, Text, useAppForm } from '@/shared/ui';
import type { CodeRequest, SentCode } from '../model/useCodeRequest';

const formSchema = v.object({ code: signInCodeSchema });

interface CodeFormProps {
  sentCode: SentCode;
  codeRequest: CodeRequest;
}

function ResendButton({ sentCode, codeRequest }: CodeFormProps) {
  const { t } = useTranslation('signIn');
  const secondsLeft = Math.ceil((sentCode.resendAt - useNow(SECOND_MS)) / SECOND_MS);
  if (secondsLeft > 0) {
    return <Text tone="secondary">{t('code.resendIn', { seconds: String(secondsLeft) })}</Text>;
  }
  return (
    <Button
      variant="ghost"
      size="small"
      label={t('code.resend')}
      loading={codeRequest.isPending}
      onPress={() => void codeRequest.requestCode(sentCode.phone)}
    />
  );
}

export function CodeForm({ sentCode, codeRequest }: CodeFormProps) {
  const { t } = useTranslation('signIn');
  const signIn = useAction((code: string) => signInWithCode(sentCode.phone, code));
  const form = useAppForm({
    defaultValues: { code: '' },
    validators: { onChange: formSchema },
    onSubmit: ({ value }) => signIn.send(v.parse(signInCodeSchema, value.code)),
  });
  const submitForm = () => void form.handleSubmit();
  useAndroidBackButton(codeRequest.changePhone);

  return (
    <Stack gap="lg">
      <form.AppField name="code" listeners={{ onChange: signIn.reset }}>
        {(field) => (
          <field.TextField
            autoFocus
            deferError
            label={t('code.label')}
            placeholder={t('code.placeholder')}
            error={signIn.errorMessage}
            keyboardType="number-pad"
            autoComplete="one-time-code"
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      <ErrorNotice message={codeRequest.errorMessage} />
      <Button label={t('code.submit')} loading={signIn.isPending} onPress={submitForm} />
      <Row wrap justify="space-between">
        <Button
          variant="ghost"
          size="small"
          label={t('code.changePhone')}
          onPress={codeRequest.changePhone}
        />
        <ResendButton sentCode={sentCode} codeRequest={codeRequest} />
      </Row>
    </Stack>
  );
}
