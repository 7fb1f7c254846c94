import { defineMessages } from '@camelbell/domain';

export const driverHome = defineMessages({
  en: {
    money: { available: 'Available balance', incoming: 'Incoming', trips: 'Completed trips' },
    tiles: { toAnswer: 'To answer', quoted: 'Quoted', trips: 'Under way' },
    currentTrip: 'Current trip',
    findReturnLoads: 'Find return loads',
    waiting: 'Waiting for your answer',
    loads: {
      title: { fitting: 'Loads that fit', open: 'Open loads' },
      nearest: 'Nearest first',
      nearCity: 'Nearest to {{city}} first',
      newest: 'Newest first',
      all: 'All loads',
      empty: 'No new loads for you right now',
      emptyBody: 'They appear here as they are posted.',
    },
  },
  zh: {
    money: { available: '可用余额', incoming: '待入账', trips: '累计完成（单）' },
    tiles: { toAnswer: '待回复', quoted: '已报价', trips: '进行中' },
    currentTrip: '当前行程',
    findReturnLoads: '找回程货',
    waiting: '等您回复',
    loads: {
      title: { fitting: '适合您的货源', open: '正在找车的货源' },
      nearest: '由近到远',
      nearCity: '距{{city}}由近到远',
      newest: '最新发布',
      all: '全部货源',
      empty: '暂时没有合适的新货源',
      emptyBody: '有新货源时会立即显示在这里。',
    },
  },
});
