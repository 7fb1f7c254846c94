import { defineMessages } from '@camelbell/domain';

export const payouts = defineMessages({
  en: {
    title: 'Pending payouts',
    intro:
      'These are retried until the bank answers. If it stays silent, stop the retries, ask the bank and record what it says.',
    empty: 'No payout is waiting for the bank.',
    payee: 'Payee',
    card: 'Card ending',
    attempts: 'Attempts',
    reference: 'Reference to quote to the bank',
    retrying: 'Retrying',
    stopped: 'Retries stopped',
    stop: 'Stop retries',
    stopTitle: 'Stop retrying this payout of {{amount}}?',
    stopBody:
      'Retries cannot be started again. The money stays frozen until you record the outcome.',
    outcomeLabel: 'What the bank confirmed',
    outcome: { done: 'The bank paid it', failed: 'The bank did not pay it' },
    effect: {
      done: '{{amount}} is recorded as paid to {{name}}. This cannot be undone.',
      failed:
        '{{amount}} goes back to the wallet of {{name}}. If the bank did pay, it can be withdrawn twice.',
    },
    source: 'Who confirmed it, and how',
    record: 'Record outcome',
    recorded: 'Outcome recorded',
  },
  zh: {
    title: '待处理提现',
    intro:
      '系统会自动重试，直至银行答复。如银行长时间无答复，请先停止重试，再向银行核实并登记结果。',
    empty: '暂无等待银行答复的提现',
    payee: '收款人',
    card: '卡号尾号',
    attempts: '尝试次数',
    reference: '银行查询流水号',
    retrying: '重试中',
    stopped: '已停止重试',
    stop: '停止重试',
    stopTitle: '停止重试这笔{{amount}}的提现？',
    stopBody: '停止后无法恢复。登记结果前，这笔钱将保持冻结。',
    outcomeLabel: '银行确认的结果',
    outcome: { done: '银行已打款', failed: '银行未打款' },
    effect: {
      done: '{{amount}}将记为已付给{{name}}，无法撤销。',
      failed: '{{amount}}将退回{{name}}的钱包。如银行实际已打款，会造成重复提现。',
    },
    source: '核实对象及方式',
    record: '登记结果',
    recorded: '结果已登记',
  },
});
