import { defineMessages } from '@camelbell/domain';

export const chat = defineMessages({
  en: {
    title: 'Support chat',
    empty: 'Nobody has written to support.',
    choose: 'Choose a conversation from the list.',
    conversation: 'Conversation',
    unanswered: 'Unanswered',
    openUser: 'View account',
    noMessages: 'No messages yet.',
    sender: { user: 'User', support: 'Support' },
    reply: 'Reply',
    replyHint: 'The user reads this in the app.',
    send: 'Send',
  },
  zh: {
    title: '在线客服',
    empty: '暂无用户咨询',
    choose: '请从列表中选择一个会话',
    conversation: '会话',
    unanswered: '待回复',
    openUser: '查看账号',
    noMessages: '暂无消息',
    sender: { user: '用户', support: '客服' },
    reply: '回复',
    replyHint: '用户将在应用内看到',
    send: '发送',
  },
});
