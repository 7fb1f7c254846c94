import { defineMessages } from '@camelbell/domain';

export const supportChat = defineMessages({
  en: {
    title: 'Support chat',
    callHotline: 'Call the hotline',
    emptyTitle: 'How can we help?',
    intro: 'We reply here. If it is urgent, call us.',
    unread: { notice: 'You have a new reply from support.', open: 'Read', badge: 'New reply' },
  },
  zh: {
    title: '在线客服',
    callHotline: '拨打客服热线',
    emptyTitle: '有什么可以帮您？',
    intro: '客服会在这里回复，急事请拨打热线。',
    unread: { notice: '客服回复了您。', open: '查看', badge: '新回复' },
  },
});
