import { defineMessages } from '@camelbell/domain';

export const me = defineMessages({
  en: {
    title: 'Me',
    workGroup: { shipper: 'Shipping', driver: 'Hauling' },
    accountGroup: 'Account',
    version: 'Camelbell {{version}}',
  },
  zh: {
    title: '我的',
    workGroup: { shipper: '发货管理', driver: '接单管理' },
    accountGroup: '账号',
    version: '驼铃{{version}}',
  },
});
