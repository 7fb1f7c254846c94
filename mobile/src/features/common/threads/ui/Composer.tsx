import type { Load, Thread } from '@camelbell/domain';
import { useIsOffline } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { BottomBar, IconButton, Row, Stack, TextField } from '@/shared/ui';
import { useComposer } from '../model/useComposer';
import { useIsKeyboardVisible } from '../model/useIsKeyboardVisible';
import type { ThreadActions } from '../model/useThreadActions';
import { QuickReplies } from './QuickReplies';
import { ThreadActionBar } from './ThreadActionBar';

interface ComposerProps {
  load: Load;
  thread: Thread;
  threadActions: ThreadActions;
}

export function Composer({ load, thread, threadActions }: ComposerProps) {
  const { t } = useTranslation(['threads', 'common']);
  const composer = useComposer(thread);
  const isOffline = useIsOffline();
  // With the keyboard open, a small phone has room for only one row above the input.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <BottomBar>
      {!isKeyboardVisible && <ThreadActionBar thread={thread} threadActions={threadActions} />}
      {composer.isBlank && !isOffline && (
        <QuickReplies
          load={load}
          thread={thread}
          threadActions={threadActions}
          onSendPhrase={composer.sendPhrase}
        />
      )}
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
    </BottomBar>
  );
}
