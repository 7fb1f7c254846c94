import { useHotline } from '@/features/common/settings';
import { MessageInput } from '@/features/common/threads';
import { QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { BottomBar, EmptyState, IconButton, Screen, Spinner, Stack, TopBar } from '@/shared/ui';
import { useSupportChat } from '../model/useSupportChat';
import { SupportMessageList } from './SupportMessageList';

export function SupportChatScreen() {
  const { t } = useTranslation('supportChat');
  const navigation = useAppNavigation();
  const { callHotline } = useHotline();
  const { messages, composer } = useSupportChat();

  const hotlineButton = (
    <IconButton icon="call-outline" label={t('callHotline')} onPress={callHotline} />
  );
  return (
    <Screen
      scroll={false}
      testID="support-chat-screen"
      topBar={<TopBar title={t('title')} onBack={navigation.goBack} actions={hotlineButton} />}
      bottomBar={
        <BottomBar>
          <MessageInput composer={composer} />
        </BottomBar>
      }
    >
      <QueryView
        state={messages}
        loading={
          <Stack flex justify="center">
            <Spinner />
          </Stack>
        }
        empty={<EmptyState icon="headset-outline" title={t('emptyTitle')} body={t('intro')} />}
      >
        {(data) => <SupportMessageList messages={data} onLoadEarlier={messages.loadMore} />}
      </QueryView>
    </Screen>
  );
}
