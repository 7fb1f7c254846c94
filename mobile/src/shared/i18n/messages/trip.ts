import { defineMessages } from '@camelbell/domain';

export const trip = defineMessages({
  en: {
    title: 'Trip',
    held: 'Held for you',
    agreed: 'Agreed, not yet paid',
    frozen: 'Frozen in escrow',
    feePayer:
      'Includes the {{amount}} information fee, which the shipper pays you. Never pay a fee to get a load.',
    feeReceived: 'The shipper’s {{amount}} information fee has already been paid to you.',
    stop: { origin: 'Pickup', dest: 'Destination' },
    copyAddress: 'Copy address',
    stepName: { arrive: 'Arrive', load: 'Load', deliver: 'Deliver' },
    returnLoads: 'Find return loads',
    findLoads: 'Find loads',
    alreadyLoaded: 'I have already loaded',
    step: {
      arrive: {
        label: 'Arrived at pickup',
        title: 'Are you at the pickup?',
        body: 'After this you cannot cancel. If the shipper cancels, you keep the information fee.',
        done: 'Arrival recorded',
      },
      load: {
        label: 'Loaded',
        title: 'Is the cargo on your truck?',
        body: 'The information fee reaches your wallet now. The freight follows after delivery.',
        done: 'Loading recorded',
      },
      deliver: {
        label: 'Delivered',
        title: 'Have you handed over the cargo?',
        body: 'You are paid when the shipper confirms, or after {{hours}} hours without a dispute.',
        done: 'Delivery recorded',
      },
    },
    evidenceOnly: 'The order is in dispute, so this step is evidence and moves no money.',
    farFrom: {
      origin: 'You are {{distance}} from the pickup. The shipper and support will see this.',
      dest: 'You are {{distance}} from the destination. The shipper and support will see this.',
    },
    tabs: { under_way: 'Under way', done: 'Done', cancelled: 'Cancelled' },
    empty: {
      under_way: {
        title: 'No trips under way',
        body: 'Quote on a load. Once it is booked, it appears here.',
      },
      done: {
        title: 'No completed trips yet',
        body: 'A trip moves here when its freight is paid to you.',
      },
      cancelled: {
        title: 'No cancelled trips',
        body: 'Cancelled and refunded trips are kept here.',
      },
    },
  },
  zh: {
    title: '行程详情',
    held: '已为您托管',
    agreed: '成交金额（未支付）',
    frozen: '冻结金额',
    feePayer: '含信息费{{amount}}，由货主支付。接单不用交钱。',
    feeReceived: '货主支付的信息费{{amount}}已付给您。',
    stop: { origin: '装货地', dest: '卸货地' },
    copyAddress: '复制地址',
    stepName: { arrive: '到场', load: '装货', deliver: '送达' },
    returnLoads: '找回程货',
    findLoads: '去找货',
    alreadyLoaded: '我已装完货',
    step: {
      arrive: {
        label: '到达装货地',
        title: '已到装货地？',
        body: '确认后您不能再取消订单；若货主取消，信息费归您。',
        done: '已记录到场',
      },
      load: {
        label: '装货完成',
        title: '货已装上车？',
        body: '信息费立即到账，运费在送达后结算。',
        done: '已记录装货',
      },
      deliver: {
        label: '确认送达',
        title: '货物已交付？',
        body: '货主确认后运费到账；如无纠纷，{{hours}}小时后自动到账。',
        done: '已记录送达',
      },
    },
    evidenceOnly: '订单纠纷处理中，此操作仅作凭证，不会划转资金。',
    farFrom: {
      origin: '您距装货地{{distance}}，货主和客服会看到这一距离。',
      dest: '您距卸货地{{distance}}，货主和客服会看到这一距离。',
    },
    tabs: { under_way: '进行中', done: '已完成', cancelled: '已取消' },
    empty: {
      under_way: { title: '暂无进行中的行程', body: '去给货源报价，成交后会显示在这里。' },
      done: { title: '暂无已完成的行程', body: '运费到账后，行程会移到这里。' },
      cancelled: { title: '暂无已取消的行程', body: '已取消和已退款的行程会保留在这里。' },
    },
  },
});
