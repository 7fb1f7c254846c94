import { defineMessages } from '@camelbell/domain';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    location: {
      title: 'Location',
      access: 'Location access',
      permission: {
        undetermined: 'Not set',
        denied: 'Off',
        foreground: 'While using',
        background: 'Always',
      },
      request: 'Tap to allow',
      openSettings: 'Change in phone settings',
      whileUsing: 'Only while using the app',
      whileUsingHint: 'Saves battery. The shipper sees “Live tracking limited”.',
      note: {
        shipper:
          'Your location only finds nearby trucks and addresses. Continuous GPS uses extra battery, so “while using the app” is enough.',
        driver:
          'During a trip, tracking uses GPS continuously, which uses extra battery. It stops when the order ends.',
      },
    },
    notifications: {
      title: 'Notifications',
      sms: 'SMS',
      smsHint: 'When an order is booked, paid, cancelled, delivered or disputed',
      smsOffHint: 'With SMS off, you hear nothing while the app is closed',
      inApp: 'In-app notifications',
      inAppHint: 'A banner for new offers and order updates',
    },
    support: {
      title: 'Support',
      chat: 'Support chat',
      hotline: 'Hotline',
      callFailed: 'This device cannot make calls. Dial {{hotline}} from a phone.',
    },
    about: 'About',
    version: 'Version',
    credits: {
      title: 'Data credits',
      intro: 'Place search and distance estimates are built on these open data sets.',
      geoNames: 'Place coordinates, joined to divisions and rounded. Licensed under CC BY 4.0.',
      licence: 'The licence of the GeoNames data',
      naturalEarth: 'Coastlines. In the public domain.',
      chinaDivision: 'Names and codes of divisions, from the National Bureau of Statistics.',
      openFailed: 'Could not open {{url}}',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      shipper:
        'Drafts on this phone are deleted. Your loads, orders and money stay in your account.',
      driver:
        'Location sharing stops and drafts on this phone are deleted. Your trips and money stay in your account.',
    },
  },
  zh: {
    title: '设置',
    location: {
      title: '定位',
      access: '定位权限',
      permission: {
        undetermined: '未设置',
        denied: '已关闭',
        foreground: '使用期间',
        background: '始终允许',
      },
      request: '点击开启',
      openSettings: '前往手机设置修改',
      whileUsing: '仅在使用应用时定位',
      whileUsingHint: '更省电，但离开应用后不再更新位置，货主会看到“实时定位受限”',
      note: {
        shipper: '您的位置仅用于查找附近车辆和地址。持续定位较耗电，选择“使用期间”即可。',
        driver: '运输途中会持续使用 GPS，耗电量会增加。订单结束后自动停止。',
      },
    },
    notifications: {
      title: '通知',
      sms: '短信通知',
      smsHint: '成交、支付、取消、送达和纠纷',
      smsOffHint: '短信已关闭，未打开应用时收不到任何提醒',
      inApp: '应用内通知',
      inAppHint: '有新报价或订单进展时弹出提醒',
    },
    support: {
      title: '客服',
      chat: '在线客服',
      hotline: '客服热线',
      callFailed: '此设备无法拨打电话，请用手机拨打{{hotline}}。',
    },
    about: '关于',
    version: '版本',
    credits: {
      title: '数据来源',
      intro: '地点搜索和里程估算使用了以下开放数据。',
      geoNames: '地点坐标，已与行政区划匹配并取整。依 CC BY 4.0 许可使用。',
      licence: 'GeoNames 数据的许可协议',
      naturalEarth: '海岸线，属于公有领域。',
      chinaDivision: '行政区划名称和代码，源自国家统计局。',
      openFailed: '无法打开{{url}}',
    },
    signOut: {
      action: '退出登录',
      title: '确定退出登录？',
      shipper: '本机上的草稿将被清除。货源、订单和资金仍保留在账号中。',
      driver: '位置共享将停止，本机上的草稿将被清除。行程和资金仍保留在账号中。',
    },
  },
});
