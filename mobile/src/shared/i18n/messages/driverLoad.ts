import { defineMessages } from '@camelbell/domain';

export const driverLoad = defineMessages({
  en: {
    title: 'Load details',
    shipper: 'Shipper',
    price: {
      noTarget: 'Name your price. The shipper pays you the information fee on top of it.',
      rate: 'Freight per km',
      emptyLeg: 'Counts {{distance}} of empty driving',
      laneMedian: 'Usual on this route',
      laneOrders_one: 'Median of {{count}} completed order',
      laneOrders_other: 'Median of {{count}} completed orders',
      escrow: 'The shipper pays into escrow before you load. Never send a deposit or a fee.',
    },
    offerFrom: {
      driver: 'You quoted {{amount}}. Waiting for the shipper.',
      shipper: 'The shipper offers {{amount}}. Your turn.',
    },
    invited: 'The shipper invited you to quote.',
    quoteOnly: 'Only a truck that fits can book at once. You can still quote.',
    overCapacity: 'This load is heavier than your truck’s capacity, so you cannot quote.',
    closed: {
      booked: 'Another driver has booked this load.',
      cancelled: 'The shipper cancelled this load.',
      expired: 'The loading time has passed.',
    },
    gone: {
      title: 'This load is no longer available',
      body: 'It was booked or taken down.',
    },
    negotiate: 'Negotiate',
    openThread: 'Open conversation',
    openTrip: 'View trip',
    otherLoads: 'See other loads',
  },
  zh: {
    title: '货源详情',
    shipper: '货主',
    price: {
      noTarget: '请报出运费，信息费由货主另付给您。',
      rate: '每公里运费',
      emptyLeg: '已计入空驶{{distance}}',
      laneMedian: '本线路常见运费',
      laneOrders_other: '{{count}}笔已完成订单的中位数',
      escrow: '装货前货主会把运费托管到平台。请勿向任何人支付定金或信息费。',
    },
    offerFrom: {
      driver: '您已报价{{amount}}，等待货主回复',
      shipper: '货主出价{{amount}}，等您回复',
    },
    invited: '货主邀请您报价',
    quoteOnly: '车型车长相符才能一口价接单，您仍可以报价',
    overCapacity: '货重超过您的车辆载重，无法报价。',
    closed: {
      booked: '这票货已被其他司机接走。',
      cancelled: '货主已取消这票货。',
      expired: '这票货已过装货时间。',
    },
    gone: { title: '这票货已经没有了', body: '货源已被其他司机接走或已下架。' },
    negotiate: '继续议价',
    openThread: '查看对话',
    openTrip: '查看行程',
    otherLoads: '看看其他货源',
  },
});
