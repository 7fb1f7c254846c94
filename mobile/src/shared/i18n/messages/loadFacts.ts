import { defineMessages } from '@camelbell/domain';

export const loadFacts = defineMessages({
  en: {
    cargoTitle: 'Cargo details',
    approximateRoute: 'Rough distance: a stop has no exact position.',
  },
  zh: {
    cargoTitle: '货物信息',
    approximateRoute: '装卸地没有精确位置，里程仅供参考',
  },
});
