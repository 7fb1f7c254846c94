import { phoneSchema, signInCodeSchema } from '@camelbell/domain';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useState } from 'react';
import * as v from 'valibot';
import { findRefusal, useApi } from '../../api/client';
import { Form, useActionForm } from '../../form';
import { useLanguage, useTranslation } from '../../i18n';
import { useErrorText } from '../../i18n/useErrorText';
import { useFormat } from '../../i18n/useFormat';
import { Button, showToast } from '../../ui';
import { SignInLayout } from './SignInLayout';

const phoneFormSchema = v.object({ phone: phoneSchema });
const codeFormSchema = v.object({ code: signInCodeSchema });

function useRequestCode() {
  const api = useApi();
  const language = useLanguage();
  return (phone: string) => api.callSignIn('requestCode', { phone, language });
}

function PhoneForm({ onCodeSent }: { onCodeSent: (phone: string) => void }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = useActionForm({
    draftKey: 'requestCode',
    defaultValues: { phone: '' },
    schema: phoneFormSchema,
    async onSubmit({ phone }) {
      try {
        await requestCode(phone);
      } catch (error) {
        // This refusal means that an unused code was just sent, so it can be entered.
        if (findRefusal(error)?.code !== 'code_resend_too_soon') throw error;
      }
      onCodeSent(phone);
    },
  });
  return (
    <Form form={form} submitLabel={t('signIn.sendCode')}>
      <form.Field name="phone">
        {(field) => (
          <field.TextField label={t('common.phone')} type="tel" autoComplete="tel" autoFocus />
        )}
      </form.Field>
    </Form>
  );
}

function CodeForm({ phone, onChangePhone }: { phone: string; onChangePhone: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatPhone } = useFormat();
  const getErrorText = useErrorText('unreachable');
  const codeSentText = t('signIn.codeSent', { phone: formatPhone(phone) });
  const resendMutation = useMutation({
    mutationFn: useRequestCode(),
    onSuccess: () => showToast(codeSentText),
    onError: (error) => showToast(getErrorText(error), 'warning'),
  });
  const form = useActionForm({
    draftKey: `verifyCode:${phone}`,
    defaultValues: { code: '' },
    schema: codeFormSchema,
    async onSubmit({ code }) {
      const { token } = await api.callSignIn('verifyCode', { phone, code });
      await signInWithCustomToken(api.auth, token);
    },
  });
  return (
    <Form
      form={form}
      submitLabel={t('signIn.submit')}
      secondaryActions={
        <>
          <Button disabled={resendMutation.isPending} onClick={() => resendMutation.mutate(phone)}>
            {t('signIn.resendCode')}
          </Button>
          <Button onClick={onChangePhone}>{t('signIn.changePhone')}</Button>
        </>
      }
    >
      <form.Field name="code">
        {(field) => (
          <field.TextField
            label={t('signIn.code')}
            hint={codeSentText}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        )}
      </form.Field>
    </Form>
  );
}

export function SignInPage() {
  const [phone, setPhone] = useState<string | null>(null);
  return (
    <SignInLayout>
      {phone === null ? (
        <PhoneForm onCodeSent={setPhone} />
      ) : (
        <CodeForm phone={phone} onChangePhone={() => setPhone(null)} />
      )}
    </SignInLayout>
  );
}
