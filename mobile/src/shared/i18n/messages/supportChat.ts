import { defineMessages } from '@camelbell/domain';

export const supportChat = defineMessages({
  en: {
    title: 'Support chat',
    callHotline: 'Call the hotline',
    emptyTitle: 'How can we help?',
    intro: 'Support replies here. If it is urgent, call the hotline.',
  },
  zh: {
    title: '在线客服',
    callHotline: '拨打客服热线',
    emptyTitle: '有什么可以帮您？',
    intro: '客服会在这里回复您。如有急事，请拨打客服热线。',
  },
});
