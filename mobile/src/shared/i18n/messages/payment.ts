import { defineMessages } from '@camelbell/domain';

export const payment = defineMessages({
  en: {
    title: 'Pay into escrow',
    timeLeft: '{{time}} left to pay',
    fromWallet: 'From your wallet',
    fromBank: 'From your bank',
    pay: 'Pay {{amount}}',
    resume: 'Retry the same payment',
    openCheckout: 'Open the bank’s page',
    check: 'Check payment',
    stillWaiting: 'The bank has not confirmed the payment yet.',
    checkoutFailed: 'The bank’s page could not be opened. Check that this phone has a browser.',
    paidToast: '{{amount}} paid into escrow',
    escrowTerms:
      'The driver gets the fee at loading, and the freight when you confirm or {{hours}} hours after delivery.',
    insurance: {
      none: 'Not insured',
      change: 'Change cargo value',
      cargoValue: 'Cargo value',
      terms:
        'The premium is {{percent}}% of the value, at least {{minimum}}, for cargo worth up to {{limit}}.',
      premium: 'Premium {{amount}}',
    },
    notice: {
      paid: { title: 'Paid into escrow', body: 'The order will update in a moment.' },
      checkout: {
        title: 'Finish on the bank’s page',
        body: 'Come back here afterwards. We check the result when you return.',
      },
      pending: {
        title: 'Waiting for the bank',
        body: 'It has not answered yet. We keep asking, and you will not be charged twice.',
      },
      unconfirmed: {
        title: 'Checking your payment',
        body: 'The connection dropped, so it may have gone through. You will not be charged twice.',
      },
      not_received: {
        title: 'Your payment has not reached us',
        body: 'It is safe to pay again. An order is never paid twice.',
      },
      declined: {
        title: 'The bank declined the payment',
        body: 'Nothing was charged. Check your bank account, then pay again.',
      },
      credited_to_wallet: {
        title: '{{amount}} reached your wallet',
        body: 'The order is still unpaid, because something changed meanwhile. Pay again: your wallet is used first.',
      },
      pending_after_cancellation: {
        title: 'Waiting for the bank',
        body: 'If your payment still goes through, the money goes to your wallet.',
      },
      credited_after_cancellation: {
        title: '{{amount}} went to your wallet',
        body: 'Your payment arrived after the cancellation. Spend it on another order, or withdraw it for free.',
      },
    },
  },
  zh: {
    title: '支付并托管运费',
    timeLeft: '剩余支付时间{{time}}',
    fromWallet: '钱包余额抵扣',
    fromBank: '银行支付',
    pay: '支付{{amount}}',
    resume: '重试这笔支付',
    openCheckout: '前往银行页面',
    check: '查询支付结果',
    stillWaiting: '银行尚未确认这笔支付',
    checkoutFailed: '无法打开银行页面，请确认手机已安装浏览器',
    paidToast: '{{amount}}已托管',
    escrowTerms: '装货后信息费付给司机；您确认收货或送达{{hours}}小时后，运费才付给司机。',
    insurance: {
      none: '未投保',
      change: '修改货值',
      cargoValue: '货值',
      terms: '保费为货值的{{percent}}%，最低{{minimum}}；可保货值最高{{limit}}。',
      premium: '保费{{amount}}',
    },
    notice: {
      paid: { title: '支付成功', body: '订单状态稍后更新。' },
      checkout: { title: '请在银行页面完成支付', body: '完成后返回这里，我们会自动查询结果。' },
      pending: { title: '等待银行确认', body: '我们会持续向银行查询，不会重复扣款。' },
      unconfirmed: {
        title: '正在核实支付结果',
        body: '网络中断，这笔支付可能已经成功，不会重复扣款。',
      },
      not_received: { title: '尚未收到这笔支付', body: '可以放心重新支付，同一订单不会重复扣款。' },
      declined: { title: '银行拒绝了这笔支付', body: '未扣款。请检查银行账户后重新支付。' },
      credited_to_wallet: {
        title: '{{amount}}已存入钱包',
        body: '支付期间订单或余额有变动，订单仍待支付。再次支付将优先使用钱包余额。',
      },
      pending_after_cancellation: {
        title: '等待银行确认',
        body: '如果这笔支付最终成功，款项会存入您的钱包。',
      },
      credited_after_cancellation: {
        title: '{{amount}}已存入钱包',
        body: '款项在订单取消后才到账，可用于其他订单，或免费提现。',
      },
    },
  },
});
