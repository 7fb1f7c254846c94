import { defineMessages } from '@camelbell/domain';

export const shipperOrder = defineMessages({
  en: {
    title: 'Order',
    action: {
      pay: 'Go to payment',
      confirm: 'Confirm delivery',
      view_load: 'View load',
      repost: 'Post again',
    },
    reportProblem: 'Something is wrong',
    pointsEarned: 'Reward points earned: {{points}}',
    confirm: {
      title: 'Did the cargo arrive in good order?',
      body: 'The driver is paid at once, and you can no longer open a dispute.',
      points: 'Reward points',
      release: 'Confirm and release',
      done: 'Freight released to the driver',
    },
  },
  zh: {
    title: '订单详情',
    action: { pay: '去支付', confirm: '确认收货', view_load: '查看货源', repost: '再发一票' },
    reportProblem: '货物有问题',
    pointsEarned: '本单获得{{points}}积分',
    confirm: {
      title: '货物已完好送达？',
      body: '运费将立即付给司机，之后不能发起纠纷。',
      points: '获得积分',
      release: '确认并放款',
      done: '运费已付给司机',
    },
  },
});
