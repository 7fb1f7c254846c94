import { defineMessages } from '@camelbell/domain';

export const orderStage = defineMessages({
  en: {
    timeLeft: { payment: '{{duration}} left', release: 'Releases in {{duration}}' },
    countdown: {
      payment: { shipper: 'Time left to pay', driver: 'Shipper’s time to pay' },
      release: 'Automatic release',
    },
    shipper: {
      awaiting_payment: {
        title: 'Pay to keep this truck',
        body: 'The driver sets off once {{total}} is in escrow. An unpaid order is cancelled.',
      },
      paid_escrow: {
        title: 'Waiting for pickup',
        body: '{{escrow}} is safe in escrow. The driver gets the freight only after delivery.',
      },
      arrived: {
        title: 'The driver is at the pickup',
        body: 'The information fee goes to the driver once the cargo is loaded.',
      },
      in_transit: {
        title: 'Your cargo is on its way',
        body: '{{escrow}} stays in escrow until after delivery.',
      },
      delivered: {
        title: 'Confirm the delivery',
        body: 'Check the cargo, then release {{escrow}} to the driver. If something is wrong, open a dispute before the time runs out.',
      },
      disputed: {
        title: 'Support is reviewing',
        body: '{{escrow}} is frozen until support decides. Nothing is released automatically.',
      },
      completed: { title: 'Order completed', body: 'The driver received {{driverShare}}.' },
      refunded: {
        title: 'Support refunded this order',
        body: '{{refund}} is back in your wallet.',
      },
      payment_expired: {
        title: 'Not paid in time',
        body: 'The order was cancelled. Open the load to book a truck again.',
      },
      late_confirmation: {
        title: 'The bank confirmed too late',
        body: 'No cancellation counts against you. Open the load to book a truck again.',
      },
      driver_unavailable: {
        title: 'The driver became unavailable',
        body: 'No cancellation counts against you. Open the load to find another truck.',
      },
      cancelled_by_shipper: {
        title: 'You cancelled this order',
        body: 'The driver is no longer booked for this load.',
      },
      cancelled_by_driver: {
        title: 'The driver cancelled',
        body: 'Open the load to find another truck.',
      },
    },
    driver: {
      awaiting_payment: {
        title: 'Not paid yet, do not set off',
        body: 'Wait until the shipper pays into escrow. An unpaid order is cancelled.',
      },
      paid_escrow: {
        title: 'Paid. Drive to the pickup',
        body: 'Tap “Arrived at pickup” when you get there.',
      },
      arrived: {
        title: 'Load the cargo',
        body: 'Tap “Loaded” when it is on the truck. The information fee reaches your wallet at once.',
      },
      in_transit: { title: 'Drive to the destination', body: 'Tap “Delivered” after unloading.' },
      delivered: {
        title: 'Waiting for the shipper',
        body: 'You get {{escrow}} when the shipper confirms, or automatically if there is no dispute.',
      },
      disputed: {
        title: 'Support is reviewing',
        body: 'The money is frozen until support decides. Steps that you mark count as evidence.',
      },
      completed: { title: 'Trip completed', body: '{{driverShare}} was paid into your wallet.' },
      refunded: {
        title: 'Support refunded the shipper',
        body: 'Open the dispute to read the reason.',
      },
      payment_expired: {
        title: 'The shipper did not pay in time',
        body: 'The order was cancelled. You are free to take other loads.',
      },
      late_confirmation: {
        title: 'The bank confirmed too late',
        body: 'The shipper paid in time, but the order was already cancelled. You can quote again.',
      },
      driver_unavailable: {
        title: 'The shipper could not pay you',
        body: 'Your account was suspended, so the order was cancelled.',
      },
      cancelled_by_shipper: {
        title: 'The shipper cancelled',
        body: 'You are free to take other loads.',
      },
      cancelled_by_driver: {
        title: 'You cancelled this trip',
        body: 'You are free to take other loads.',
      },
    },
  },
  zh: {
    timeLeft: { payment: '剩余{{duration}}', release: '{{duration}}后放款' },
    countdown: {
      payment: { shipper: '剩余支付时间', driver: '货主剩余支付时间' },
      release: '自动放款倒计时',
    },
    shipper: {
      awaiting_payment: {
        title: '请支付，锁定车辆',
        body: '{{total}}托管后司机才会出发，逾期未付订单自动取消。',
      },
      paid_escrow: {
        title: '等待司机到场',
        body: '{{escrow}}已由平台托管，送达后才会把运费付给司机。',
      },
      arrived: { title: '司机已到装货地', body: '装货完成后，信息费将付给司机。' },
      in_transit: { title: '货物正在运输', body: '{{escrow}}继续托管，送达后再放款。' },
      delivered: {
        title: '请确认收货',
        body: '验货无误后，将{{escrow}}付给司机。如有问题，请在自动放款前发起纠纷。',
      },
      disputed: { title: '客服正在处理', body: '{{escrow}}已冻结，客服裁定前不会自动放款。' },
      completed: { title: '订单已完成', body: '司机已收到{{driverShare}}。' },
      refunded: { title: '客服已裁定退款', body: '{{refund}}已退回您的钱包。' },
      payment_expired: { title: '超时未支付', body: '订单已自动取消，可打开货源重新找车。' },
      late_confirmation: {
        title: '银行确认超时，订单已取消',
        body: '不计入取消次数，可打开货源重新找车。',
      },
      driver_unavailable: {
        title: '司机无法承运，订单已取消',
        body: '不计入取消次数，可打开货源重新找车。',
      },
      cancelled_by_shipper: { title: '您已取消订单', body: '该司机不再承运这票货。' },
      cancelled_by_driver: { title: '司机已取消订单', body: '可打开货源，重新找车。' },
    },
    driver: {
      awaiting_payment: {
        title: '货主未支付，请勿出发',
        body: '请等货主把运费付到平台托管，逾期未付订单自动取消。',
      },
      paid_escrow: { title: '货主已支付，请前往装货地', body: '到场后请点“到达装货地”。' },
      arrived: { title: '请装货', body: '装完请点“装货完成”，信息费立即到账。' },
      in_transit: { title: '请送往卸货地', body: '卸完货请点“确认送达”。' },
      delivered: {
        title: '等待货主确认',
        body: '货主确认后{{escrow}}立即到账；如无纠纷，到期自动到账。',
      },
      disputed: {
        title: '客服正在处理',
        body: '款项已冻结，等待客服裁定。您标记的运输进度会作为凭证。',
      },
      completed: { title: '行程已完成', body: '{{driverShare}}已到您的钱包。' },
      refunded: { title: '客服已裁定退款给货主', body: '可在纠纷详情中查看理由。' },
      payment_expired: { title: '货主超时未支付', body: '订单已自动取消，您可以继续找货。' },
      late_confirmation: {
        title: '银行确认超时，订单已取消',
        body: '货主已按时支付，但银行确认晚了。您可以重新报价。',
      },
      driver_unavailable: {
        title: '货主无法向您支付',
        body: '您的账号当时已被停用，订单已自动取消。',
      },
      cancelled_by_shipper: { title: '货主已取消订单', body: '您可以继续找货。' },
      cancelled_by_driver: { title: '您已取消订单', body: '您可以继续找货。' },
    },
  },
});
