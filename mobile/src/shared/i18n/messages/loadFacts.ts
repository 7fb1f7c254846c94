import { defineMessages } from '@camelbell/domain';

export const loadFacts = defineMessages({
  en: {
    cargoTitle: 'Cargo details',
    approximateRoute: 'The distance is a rough estimate.',
  },
  zh: {
    cargoTitle: '货物信息',
    approximateRoute: '里程为粗略估算，仅供参考',
  },
});
