import { defineMessages } from '@camelbell/domain';

export const navigation = defineMessages({
  en: {
    tabs: {
      ShipperHome: 'Home',
      Shipments: 'Shipments',
      DriverHome: 'Home',
      Board: 'Loads',
      Trips: 'Trips',
      Wallet: 'Wallet',
      Me: 'Me',
    },
    signOut: 'Sign out',
    verificationGate: {
      title: {
        unverified: 'Finish verification first',
        pending: 'Verification under review',
        rejected: 'Finish verification first',
      },
      open: { unverified: 'Verify now', pending: 'View status', rejected: 'See the reason' },
    },
    mapUnavailable: 'The map is not available on this phone',
    picker: { timeZone: 'China time (UTC+8)', confirm: 'Done', cancel: 'Cancel' },
  },
  zh: {
    tabs: {
      ShipperHome: '首页',
      Shipments: '运单',
      DriverHome: '首页',
      Board: '找货',
      Trips: '行程',
      Wallet: '钱包',
      Me: '我的',
    },
    signOut: '退出登录',
    verificationGate: {
      title: {
        unverified: '请先完成实名认证',
        pending: '实名认证审核中',
        rejected: '请先完成实名认证',
      },
      open: { unverified: '去认证', pending: '查看进度', rejected: '查看原因' },
    },
    mapUnavailable: '这部手机暂时无法显示地图',
    picker: { timeZone: '北京时间', confirm: '确定', cancel: '取消' },
  },
});
