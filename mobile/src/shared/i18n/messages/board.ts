import { defineMessages } from '@camelbell/domain';

export const board = defineMessages({
  en: {
    title: 'Find loads',
    sort: { newest: 'Newest', nearest: 'Nearest', best_rate: 'Best ¥/km' },
    filters: {
      title: 'Filters',
      anywhere: 'Anywhere',
      aroundMe: 'Around me',
      within: 'Within {{distance}}',
      truck: 'Truck',
      truckType: 'Truck type',
      anyType: 'Any type',
      fitsTruck: 'Fits my truck',
      noTruck: 'Add your truck in Verification first.',
      loadingDay: 'Loading day',
      anyDay: 'Any day',
      clear: 'Clear filters',
      showLoads: 'Show loads',
    },
    card: {
      instantBooking: 'Book at this price',
      quotes_one: '{{count}} quote',
      quotes_other: '{{count}} quotes',
      noQuotes: 'No quotes yet',
    },
    position: {
      missing: 'Without your position, loads are not filtered or sorted by distance.',
      locate: 'Locate me',
      unavailable:
        'No position. Allow location in Settings, or turn on Available and choose a city.',
      fromCity: 'Distances are from {{city}}, where you are available.',
    },
    rate: {
      withEmptyLeg: 'The rate counts your empty drive to the pickup.',
      loadedOnly: 'Without your position, the rate leaves out the empty drive.',
    },
    truncated: {
      partial:
        'There are more loads than one list can rank. Choose an origin or a destination to see the others.',
      beyondRadius:
        'Every load within {{distance}} is listed. There are more farther away: choose an origin or a destination to see them.',
    },
    empty: { title: 'No open loads right now', body: 'New loads appear here as they are posted.' },
    noMatch: {
      title: 'No loads match your filters',
      body: 'Widen the search, or stay here: new loads appear as they are posted.',
    },
  },
  zh: {
    title: '找货',
    sort: { newest: '最新发布', nearest: '离我最近', best_rate: '单价最高' },
    filters: {
      title: '筛选',
      anywhere: '全国',
      aroundMe: '我的附近',
      within: '{{distance}}内',
      truck: '车型',
      truckType: '车型',
      anyType: '不限车型',
      fitsTruck: '适合我的车',
      noTruck: '请先在实名认证中填写车辆',
      loadingDay: '装货日期',
      anyDay: '不限日期',
      clear: '清空筛选',
      showLoads: '查看货源',
    },
    card: {
      instantBooking: '一口价接单',
      quotes_other: '{{count}}人已报价',
      noQuotes: '暂无人报价',
    },
    position: {
      missing: '未获取到您的位置，暂时无法按距离筛选或排序。',
      locate: '重新定位',
      unavailable: '无法定位。请在设置中允许定位，或打开“空车接单”并选择城市。',
      fromCity: '距离按您的空车所在地{{city}}计算',
    },
    rate: {
      withEmptyLeg: '每公里单价已计入到装货地的空驶里程',
      loadedOnly: '未获取到您的位置，单价未计入空驶里程',
    },
    truncated: {
      partial: '货源较多，这里只列出一部分。选择装货地或卸货地可查看其余货源。',
      beyondRadius: '{{distance}}内的货源已全部列出。更远处还有货源，选择装货地或卸货地即可查看。',
    },
    empty: { title: '暂时没有货源', body: '新货源发布后会立即显示在这里。' },
    noMatch: { title: '没有符合条件的货源', body: '可以放宽条件，新货源也会实时显示。' },
  },
});
