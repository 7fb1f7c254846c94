import { Link, NavLink, useParams } from 'react-router';
import { useApi } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { ReasonForm } from '../../form';
import { useTranslation } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { Badge, Card, MasterDetail, MessageBubble, Page, PagedList, Timestamp } from '../../ui';

function Conversation({ userId, title }: { userId: string; title: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const query = usePagedQuery('listSupportMessages', { user_id: userId });
  return (
    <Card title={title} accessory={<Link to={`/users/${userId}`}>{t('chat.openUser')}</Link>}>
      <div className="message-history" role="log" aria-label={t('chat.conversation')} tabIndex={0}>
        <PagedList query={query} emptyText={t('chat.noMessages')}>
          {(messages) => (
            <ol className="stack stack-tight">
              {messages.toReversed().map(({ id, from, text, created_at }) => (
                <MessageBubble
                  key={id}
                  sender={t(`chat.sender.${from}`)}
                  sentAt={created_at}
                  side={from === 'support' ? 'end' : 'start'}
                >
                  {text}
                </MessageBubble>
              ))}
            </ol>
          )}
        </PagedList>
      </div>
      <ReasonForm
        draftKey={`replyToUser:${userId}`}
        label={t('chat.reply')}
        hint={t('chat.replyHint')}
        submitLabel={t('chat.send')}
        onSubmit={(text, request_id) =>
          api.call('replyToUser', { request_id, user_id: userId, text })
        }
      />
    </Card>
  );
}

export function ChatPage() {
  const { t } = useTranslation();
  const { formatUserName } = useFormat();
  const { userId } = useParams();
  const query = usePagedQuery('listSupportChats', {});
  const selectedChat = query.data?.find((chat) => chat.user_id === userId);
  const title = selectedChat ? formatUserName(selectedChat) : t('chat.conversation');
  return (
    <Page title={t('chat.title')}>
      <MasterDetail
        query={query}
        emptyText={t('chat.empty')}
        noSelectionText={t('chat.choose')}
        detail={userId && <Conversation key={userId} userId={userId} title={title} />}
        renderLink={(chat) => (
          <NavLink key={chat.user_id} to={`/chat/${chat.user_id}`}>
            <span className="row row-spread">
              <strong>{formatUserName(chat)}</strong>
              {chat.last_message.from === 'user' && (
                <Badge tone="warning">{t('chat.unanswered')}</Badge>
              )}
            </span>
            <span className="meta truncated">{chat.last_message.text}</span>
            <span className="meta">
              <Timestamp epochMs={chat.updated_at} />
            </span>
          </NavLink>
        )}
      />
    </Page>
  );
}
