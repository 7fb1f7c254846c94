import { defineMessages } from '@camelbell/domain';

export const threads = defineMessages({
  en: {
    list: {
      title: 'Messages',
      unread: 'Unread',
      tabs: { all: 'All', own_turn: 'To answer', other_turn: 'Waiting', booked: 'Booked' },
      emptyTab: {
        own_turn: 'Nothing to answer',
        other_turn: 'You are not waiting for an answer',
        booked: 'Nothing is booked yet',
      },
      emptyTitle: 'No messages yet',
      emptyBody: {
        shipper: 'When a driver quotes on your load, or you invite one, you talk here.',
        driver: 'Quote on a load, and you can talk to its shipper here.',
      },
      ownText: 'You: {{text}}',
      ownOffer: { shipper: 'You offered {{amount}}', driver: 'You quoted {{amount}}' },
      offerFrom: { shipper: 'Offered {{amount}}', driver: 'Quoted {{amount}}' },
    },
    title: 'Conversation',
    turn: { own: 'Your turn', shipper: 'Shipper’s turn', driver: 'Driver’s turn' },
    total: { shipper: 'You pay {{amount}} in total', driver: 'You receive {{amount}}' },
    offer: {
      own: { shipper: 'Your offer', driver: 'Your quote' },
      from: { shipper: 'Shipper’s offer', driver: 'Driver’s quote' },
      higher: '{{amount}} above the previous offer',
      lower: '{{amount}} below the previous offer',
      inactive: 'No longer valid',
    },
    history: {
      safety: {
        shipper: 'Phone numbers are hidden here. Pay only in Camelbell, where escrow protects you.',
        driver: 'Phone numbers are hidden here. Never send anyone a fee or a deposit.',
      },
      masked: 'Phone number hidden',
    },
    composer: {
      label: 'Message',
      placeholder: 'Write a message',
      counterAt: 'Counter {{amount}}',
      closed: 'This conversation has ended.',
      findLoads: 'See other loads',
    },
    phrase: {
      shipper: {
        negotiating: {
          first: 'When can you load?',
          second: 'Can you come down a little?',
          third: 'The cargo is ready, no waiting.',
        },
        booked: {
          first: 'Where are you now?',
          second: 'When will you arrive?',
          third: 'Thank you, drive safely.',
        },
      },
      driver: {
        negotiating: {
          first: 'I can load on time.',
          second: 'Is there a queue to load?',
          third: 'One pickup and one drop?',
        },
        booked: {
          first: 'I am on my way.',
          second: 'I am at the gate.',
          third: 'Heavy traffic, I will be a little late.',
        },
      },
    },
  },
  zh: {
    list: {
      title: '消息',
      unread: '未读',
      tabs: { all: '全部', own_turn: '待回复', other_turn: '等对方', booked: '已成交' },
      emptyTab: {
        own_turn: '没有待回复的消息',
        other_turn: '没有等对方回复的消息',
        booked: '还没有成交记录',
      },
      emptyTitle: '暂无消息',
      emptyBody: {
        shipper: '司机报价后，可以在这里沟通。',
        driver: '给货源报价后，可以在这里和货主沟通。',
      },
      ownText: '我：{{text}}',
      ownOffer: { shipper: '我出价{{amount}}', driver: '我报价{{amount}}' },
      offerFrom: { shipper: '出价{{amount}}', driver: '报价{{amount}}' },
    },
    title: '对话',
    turn: { own: '等您回复', shipper: '等货主回复', driver: '等司机回复' },
    total: { shipper: '共需支付{{amount}}', driver: '含信息费到手{{amount}}' },
    offer: {
      own: { shipper: '我的出价', driver: '我的报价' },
      from: { shipper: '货主出价', driver: '司机报价' },
      higher: '比上一个价高{{amount}}',
      lower: '比上一个价低{{amount}}',
      inactive: '已失效',
    },
    history: {
      safety: {
        shipper: '电话号码会自动隐藏。请只在驼铃内支付，运费托管更安全。',
        driver: '电话号码会自动隐藏。切勿向任何人转定金或信息费。',
      },
      masked: '电话号码已隐藏',
    },
    composer: {
      label: '消息内容',
      placeholder: '输入消息',
      counterAt: '还价{{amount}}',
      closed: '该对话已结束',
      findLoads: '看看其他货源',
    },
    phrase: {
      shipper: {
        negotiating: {
          first: '几点能到装货地？',
          second: '价格还能少点吗？',
          third: '货已备好，随到随装',
        },
        booked: { first: '师傅到哪了？', second: '大概几点能到？', third: '辛苦了，注意安全' },
      },
      driver: {
        negotiating: { first: '可以准时装货', second: '装货要排队吗？', third: '是一装一卸吗？' },
        booked: { first: '我已经在路上了', second: '我到门口了', third: '路上堵车，会晚一点' },
      },
    },
  },
});
