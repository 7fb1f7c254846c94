import { phoneSchema } from '@camelbell/domain';
import * as v from 'valibot';
import { useTranslation } from '@/shared/i18n';
import { Button, ErrorNotice, Stack, Text, useAppForm } from '@/shared/ui';
import { formatPhone } from '../lib/formatPhone';
import type { CodeRequest } from '../model/useCodeRequest';

const formSchema = v.object({ phone: phoneSchema });

export function PhoneForm({ codeRequest }: { codeRequest: CodeRequest }) {
  const { t } = useTranslation('signIn');
  const form = useAppForm({
    defaultValues: { phone: formatPhone(codeRequest.lastPhone) },
    validators: { onChange: formSchema },
    onSubmit: ({ value }) => codeRequest.requestCode(v.parse(phoneSchema, value.phone)),
  });
  const submitForm = () => void form.handleSubmit();

  return (
    <Stack gap="lg">
      <form.AppField name="phone">
        {(field) => (
          <field.TextField
            deferError
            label={t('phone.label')}
            placeholder={t('phone.placeholder')}
            prefix="+86"
            keyboardType="phone-pad"
            autoComplete="tel"
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      <ErrorNotice message={codeRequest.errorMessage} />
      {/* Stays enabled: the keypad has no return key, so this press is what reveals an issue. */}
      <Button label={t('phone.submit')} loading={codeRequest.isPending} onPress={submitForm} />
      <Text variant="meta" tone="secondary" align="center">
        {t('phone.newAccount')}
      </Text>
    </Stack>
  );
}
