import { defineMessages } from '@camelbell/domain';

export const familiarTrucks = defineMessages({
  en: {
    title: 'Familiar trucks',
    emptyTitle: 'No familiar trucks yet',
    emptyBody:
      'Tap “Add a truck” and enter its plate, or pick a driver from a past order. You can then invite them straight to a load.',
    add: {
      title: 'Add a truck',
      plate: 'Plate number',
      platePlaceholder: 'Such as 粤B12345',
      fromOrders: 'Or add from a past order',
      fromOrder: 'Add to familiar trucks',
      named: 'Add {{name}}',
      done: 'Added to your familiar trucks',
    },
    note: { label: 'Note', placeholder: 'Usual routes, how they work', hint: 'Only you see this.' },
    edit: { action: 'Edit or remove' },
    remove: {
      action: 'Remove from my list',
      title: 'Remove {{name}}?',
      body: 'Your note is deleted. Orders and conversations stay.',
    },
    invite: {
      action: 'Invite',
      toLoad: 'Invite to a load',
      title: 'Invite {{name}} to quote',
      noLoads: 'You have no open load',
      moreLoads: 'Show more loads',
    },
  },
  zh: {
    title: '我的熟车',
    emptyTitle: '还没有熟车',
    emptyBody: '点击“添加熟车”，输入车牌号，或从历史订单中选择司机。以后发货可以直接邀请他们报价。',
    add: {
      title: '添加熟车',
      plate: '车牌号',
      platePlaceholder: '如：粤B12345',
      fromOrders: '或从历史订单添加',
      fromOrder: '加为熟车',
      named: '添加{{name}}',
      done: '已加入熟车',
    },
    note: { label: '备注', placeholder: '常跑线路、合作印象', hint: '仅自己可见' },
    edit: { action: '备注或移除' },
    remove: {
      action: '从熟车中移除',
      title: '移除{{name}}？',
      body: '备注会一并删除，订单和对话记录不受影响。',
    },
    invite: {
      action: '邀请',
      toLoad: '邀请报价',
      title: '邀请{{name}}报价',
      noLoads: '您没有正在找车的货源',
      moreLoads: '查看更多货源',
    },
  },
});
