import { defineMessages } from '@camelbell/domain';

export const returnLoads = defineMessages({
  en: {
    title: 'Return loads',
    arrival: 'Earliest arrival: {{time}}',
    scope:
      'Loads that start within {{distance}} of {{start}} and head toward {{end}}. Distances are from your drop-off.',
    truncated:
      'This area has more loads than one list can check, so some later ones may be missing.',
    allFromCity: 'All loads from {{city}}',
    empty: { title: 'No return loads yet', body: 'They appear here as they are posted.' },
  },
  zh: {
    title: '回程货',
    arrival: '最早到达：{{time}}',
    scope: '{{start}}周边{{distance}}内装货、往{{end}}方向的货源，距离从本趟卸货地算起。',
    truncated: '当地货源较多，装货时间较晚的可能没有列出。',
    allFromCity: '查看{{city}}出发的全部货源',
    empty: { title: '暂时没有回程货', body: '有新货源时会立即显示在这里。' },
  },
});
