import { defineMessages } from '@camelbell/domain';

export const deleteAccount = defineMessages({
  en: {
    title: 'Delete account',
    blockedNotice: 'Your account cannot be deleted yet.',
    blockersTitle: 'Do this first',
    blockers: {
      open_order: { title: 'Finish your open order', body: 'Complete it or cancel it.' },
      pending_payment: {
        title: 'Wait for your payment',
        body: 'The bank has not answered yet. Ask support if it takes long.',
      },
      pending_payout: {
        title: 'Wait for your withdrawal',
        body: '{{payout}} is on its way to your bank. Follow it in your wallet.',
      },
      balance: { title: 'Withdraw your {{balance}}', body: 'Withdrawals are free.' },
    },
    suspendedBalance: 'A suspended account cannot withdraw. Ask support.',
    effectsTitle: 'What happens',
    effects: {
      data: {
        title: 'Your personal data is erased',
        body: 'Your phone number, name, bank cards and saved lists.',
      },
      shipper: {
        title: 'Loads, points and gifts end',
        body: 'Open loads are cancelled. You lose your points and any gift not yet shipped.',
      },
      driver: {
        title: 'Quotes and ratings end',
        body: 'Open quotes are withdrawn. Your truck and your rating are removed.',
      },
      records: { title: 'Payment records stay', body: 'They are kept without your name.' },
    },
    forfeit:
      'Your {{amount}} is below the {{minimum}} withdrawal minimum. You give it up if you delete your account.',
    confirm: {
      title: 'Delete your account?',
      body: 'This cannot be undone.',
      action: 'Delete permanently',
      forfeitAction: 'Give up {{amount}} and delete',
      cancel: 'Keep my account',
    },
    deleted: 'Your account was deleted',
  },
  zh: {
    title: '注销账号',
    blockedNotice: '账号暂时无法注销。',
    blockersTitle: '请先处理',
    blockers: {
      open_order: { title: '结束进行中的订单', body: '请先完成或取消。' },
      pending_payment: { title: '等待支付结果', body: '银行尚未返回结果，如等待过久请联系客服。' },
      pending_payout: {
        title: '等待提现到账',
        body: '{{payout}}正在转入银行卡，可在钱包查看进度。',
      },
      balance: { title: '提现余额{{balance}}', body: '提现不收手续费。' },
    },
    suspendedBalance: '账号停用期间无法提现，请联系客服。',
    effectsTitle: '注销后',
    effects: {
      data: { title: '个人信息将被删除', body: '包括手机号、姓名、银行卡和已保存的列表。' },
      shipper: {
        title: '货源、积分和礼品将失效',
        body: '货源会取消，积分和未寄出的礼品作废。',
      },
      driver: { title: '报价和评分将失效', body: '报价会撤回，车辆信息和评分会删除。' },
      records: { title: '资金记录将保留', body: '记录中不再包含您的姓名。' },
    },
    forfeit: '余额{{amount}}低于{{minimum}}的最低提现金额，注销即视为放弃。',
    confirm: {
      title: '确定注销账号？',
      body: '注销后无法恢复。',
      action: '永久注销',
      forfeitAction: '放弃{{amount}}并注销',
      cancel: '保留账号',
    },
    deleted: '账号已注销',
  },
});
