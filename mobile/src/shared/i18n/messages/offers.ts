import { defineMessages } from '@camelbell/domain';

export const offers = defineMessages({
  en: {
    action: {
      quote: 'Quote',
      counter: 'Counter',
      revise: 'Change price',
      propose: 'Make an offer',
      accept: 'Accept',
      decline: 'Decline',
      withdraw: 'Withdraw',
      invite: 'Invite again',
      declineInvitation: 'Decline',
    },
    order: { view: 'View order', pay: 'Go to payment' },
    sheet: {
      title: {
        quote: 'Quote to {{name}}',
        counter: 'Counter-offer to {{name}}',
        revise: 'Change your price',
        propose: 'Offer to {{name}}',
      },
      submit: {
        quote: 'Send quote',
        counter: 'Send counter-offer',
        revise: 'Send new price',
        propose: 'Send offer',
      },
      price: 'Your price',
      message: 'Add a message (optional)',
      binding: 'If {{name}} accepts, the load is booked.',
      loadChanged: 'This load has just changed',
      acknowledge: 'I have checked',
    },
    hint: {
      target: 'Target price {{amount}}',
      own: 'Replaces your {{amount}}',
      from: { shipper: 'The shipper offers {{amount}}', driver: 'The driver asks {{amount}}' },
      acceptInstead: 'You can already accept {{amount}}.',
    },
    midpoint: 'Meet in the middle: {{amount}}',
    amounts: {
      total: { shipper: 'You pay', driver: 'You receive' },
      infoFeePayer: 'The shipper pays this to you.',
    },
    partLoad: {
      title: 'This overlaps another trip',
      body: 'There is no time to haul them one after the other. Continue only if both fit on your truck as part loads.',
      confirm: 'I can carry both',
    },
    accept: {
      title: { shipper: 'Book {{name}}?', driver: 'Take this load?' },
      body: {
        shipper:
          'Other quotes on this load end. You then have {{minutes}} minutes to pay into escrow.',
        driver:
          'The shipper then has {{minutes}} minutes to pay into escrow. Your quotes for the same hours are withdrawn.',
      },
      mismatch: '{{mismatches}}. The truck is {{truck}}; the load needs {{required}}.',
      confirm: 'Book at {{amount}}',
      failed: 'Not booked',
      bookedByOther: 'This load was booked with another driver first.',
    },
    invite: {
      sent_one: 'Invitation sent',
      sent_other: '{{count}} invitations sent',
      partial: 'Invited {{invited}} of {{total}}. {{reason}}',
    },
    decline: {
      title: 'Decline {{amount}}?',
      body: '{{name}} can still send a new price.',
      confirm: 'Decline price',
    },
    withdraw: {
      title: 'Withdraw your price of {{amount}}?',
      body: '{{name}} can no longer accept it. You can send a new price later.',
      confirm: 'Withdraw price',
    },
  },
  zh: {
    action: {
      quote: '报价',
      counter: '还价',
      revise: '修改价格',
      propose: '重新出价',
      accept: '接受',
      decline: '拒绝',
      withdraw: '撤回',
      invite: '再次邀请',
      declineInvitation: '婉拒',
    },
    order: { view: '查看订单', pay: '去支付' },
    sheet: {
      title: {
        quote: '向{{name}}报价',
        counter: '向{{name}}还价',
        revise: '修改价格',
        propose: '向{{name}}出价',
      },
      submit: { quote: '发送报价', counter: '发送还价', revise: '发送新价格', propose: '发送出价' },
      price: '我的价格',
      message: '捎句话（选填）',
      binding: '{{name}}接受后即成交',
      loadChanged: '货源信息刚刚有变动',
      acknowledge: '我已核对',
    },
    hint: {
      target: '期望运费{{amount}}',
      own: '将替换您之前的{{amount}}',
      from: { shipper: '货主出价{{amount}}', driver: '司机报价{{amount}}' },
      acceptInstead: '对方已出{{amount}}，可以直接接受',
    },
    midpoint: '各让一步：{{amount}}',
    amounts: {
      total: { shipper: '您共需支付', driver: '您实际到手' },
      infoFeePayer: '由货主付给您，您无需付费',
    },
    partLoad: {
      title: '与您的另一趟行程冲突',
      body: '两趟货无法先后跑完。请确认可以拼车同时装运，再继续。',
      confirm: '可以拼车，继续',
    },
    accept: {
      title: { shipper: '确定用{{name}}的车？', driver: '确定接这单？' },
      body: {
        shipper: '成交后其他报价自动失效，请在{{minutes}}分钟内托管运费。',
        driver: '成交后货主需在{{minutes}}分钟内托管运费，您同一时段的其他报价将自动撤回。',
      },
      mismatch: '{{mismatches}}：车辆为{{truck}}，货源要求{{required}}。',
      confirm: '以{{amount}}成交',
      failed: '未能成交',
      bookedByOther: '这票货已先一步与另一位司机成交。',
    },
    invite: {
      sent_other: '已邀请{{count}}位司机',
      partial: '{{total}}位司机中已邀请{{invited}}位。{{reason}}',
    },
    decline: { title: '拒绝{{amount}}？', body: '{{name}}仍可以重新出价。', confirm: '确定拒绝' },
    withdraw: {
      title: '撤回{{amount}}？',
      body: '撤回后{{name}}无法再接受这个价格，您可以重新出价。',
      confirm: '确定撤回',
    },
  },
});
