import { useTranslation } from '@/shared/i18n';
import { IconButton, Row, Stack, TextField } from '@/shared/ui';
import type { useComposer } from '../model/useComposer';

export function MessageInput({ composer }: { composer: ReturnType<typeof useComposer> }) {
  const { t } = useTranslation(['threads', 'common']);
  return (
    <Row align="flex-start">
      <Stack flex>
        <TextField
          hideLabel
          label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={composer.text}
          onChangeText={composer.setText}
          error={composer.errorMessage}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={composer.sendDraft}
        />
      </Stack>
      <IconButton
        icon="send"
        variant="primary"
        label={t('common:actions.send')}
        loading={composer.isPending}
        disabled={!composer.canSend}
        onPress={composer.sendDraft}
      />
    </Row>
  );
}
