import { defineMessages } from '@camelbell/domain';

export const supportChat = defineMessages({
  en: {
    title: 'Support chat',
    callHotline: 'Call the hotline',
    emptyTitle: 'How can we help?',
    intro: 'We reply here. If it is urgent, call us.',
  },
  zh: {
    title: '在线客服',
    callHotline: '拨打客服热线',
    emptyTitle: '有什么可以帮您？',
    intro: '客服会在这里回复，急事请拨打热线。',
  },
});
