import { defineMessages } from '@camelbell/domain';

export const redemptions = defineMessages({
  en: {
    title: 'Redemptions',
    empty: 'No gift is waiting to be shipped.',
    address: 'Ship to',
    sources: 'Recent points by driver',
    orderCount: 'Orders',
    noSources: 'No points were earned recently.',
    singleSource: 'All recent points come from one driver. Check that the trips were real.',
    tracking: 'Carrier and tracking number',
    ship: 'Mark as shipped',
    shipped: 'Shipped: {{giftName}}',
  },
  zh: {
    title: '兑换发货',
    empty: '暂无待寄出的礼品',
    address: '收货地址',
    sources: '近期积分来源（司机）',
    orderCount: '订单数',
    noSources: '近期没有获得积分',
    singleSource: '近期积分全部来自同一位司机，请核实运输是否真实。',
    tracking: '快递公司及单号',
    ship: '标记为已寄出',
    shipped: '已寄出：{{giftName}}',
  },
});
