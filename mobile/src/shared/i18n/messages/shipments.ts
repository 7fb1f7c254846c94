import { defineMessages } from '@camelbell/domain';

export const shipments = defineMessages({
  en: {
    postAgain: 'Post again',
    tabs: { open: 'Open', under_way: 'Under way', done: 'Done', cancelled: 'Cancelled' },
    cancelledFilter: {
      label: 'Show',
      endedLoads: 'Loads',
      cancelledOrders: 'Orders',
    },
    card: {
      quotes_one: '{{count}} quote',
      quotes_other: '{{count}} quotes',
      unanswered_one: '{{count}} quote to answer',
      unanswered_other: '{{count}} quotes to answer',
      invitations_one: '{{count}} invited',
      invitations_other: '{{count}} invited',
      lowestQuote: 'Lowest quote',
    },
    empty: {
      openLoads: { title: 'No open loads', body: 'A load stays here until you book a truck.' },
      openOrders: { title: 'Nothing under way', body: 'Accept a quote, and follow the trip here.' },
      completedOrders: {
        title: 'No completed orders',
        body: 'An order moves here once the driver is paid.',
      },
      endedLoads: {
        title: 'No cancelled or expired loads',
        body: 'They are kept here, so that you can post them again.',
      },
      cancelledOrders: {
        title: 'No cancelled or refunded orders',
        body: 'They are kept here, with where the money went.',
      },
    },
  },
  zh: {
    postAgain: '再发一票',
    tabs: { open: '找车中', under_way: '进行中', done: '已完成', cancelled: '已取消' },
    cancelledFilter: {
      label: '查看',
      endedLoads: '货源',
      cancelledOrders: '订单',
    },
    card: {
      quotes_other: '{{count}}位司机报价',
      unanswered_other: '{{count}}个报价待回复',
      invitations_other: '已邀请{{count}}位',
      lowestQuote: '最低报价',
    },
    empty: {
      openLoads: { title: '暂无找车中的货源', body: '发布后、成交前的货源会显示在这里。' },
      openOrders: { title: '暂无进行中的订单', body: '接受报价后，可以在这里跟进运输。' },
      completedOrders: { title: '暂无已完成的订单', body: '运费结算给司机后，订单会显示在这里。' },
      endedLoads: { title: '暂无取消或过期的货源', body: '取消或过期的货源可以在这里再发一票。' },
      cancelledOrders: { title: '暂无取消或退款的订单', body: '这里可以查到每笔退款的去向。' },
    },
  },
});
