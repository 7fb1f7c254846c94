import { defineMessages } from '@camelbell/domain';

export const users = defineMessages({
  en: {
    title: 'Users',
    query: 'Phone number, plate or user ID',
    queryInvalid: 'Enter a whole phone number, plate or user ID. Names cannot be searched.',
    find: 'Find',
    suspended: 'Suspended',
    noRole: 'Not chosen yet',
    verification: 'Verification',
    createdAt: 'Signed up',
    deletedAt: 'Deleted',
    pendingTruck: 'Truck under review',
    openChat: 'Write to this user',
    wallet: 'Wallet',
    points: 'Points',
    recentOrders: 'Recent orders',
    noOrders: 'This user has no orders.',
    bookedAt: 'Booked',
    suspend: {
      submit: 'Suspend',
      question: 'Suspend {{name}}?',
      effect:
        'Ends open loads and offers, and blocks new business and withdrawals, on every account with this ID number. Paid orders can finish.',
    },
    reinstate: {
      submit: 'Lift suspension',
      question: 'Lift the suspension of {{name}}?',
      effect:
        'Every account with this ID number can do business and withdraw again. Ended loads and offers stay ended.',
    },
  },
  zh: {
    title: '用户查询',
    query: '手机号、车牌或用户编号',
    queryInvalid: '请填写完整的手机号、车牌或用户编号，不支持按姓名查询',
    find: '查询',
    suspended: '已停用',
    noRole: '尚未选择',
    verification: '认证状态',
    createdAt: '注册时间',
    deletedAt: '注销时间',
    pendingTruck: '待审核车辆',
    openChat: '给该用户发消息',
    wallet: '钱包',
    points: '积分',
    recentOrders: '近期订单',
    noOrders: '该用户暂无订单',
    bookedAt: '成交时间',
    suspend: {
      submit: '停用账号',
      question: '停用{{name}}的账号？',
      effect:
        '同一身份证下的所有账号将下架货源、撤回报价，且不能开展新业务或提现。已支付的订单可继续完成。',
    },
    reinstate: {
      submit: '恢复账号',
      question: '恢复{{name}}的账号？',
      effect: '同一身份证下的所有账号可重新开展业务和提现。已下架的货源和已撤回的报价不会恢复。',
    },
  },
});
