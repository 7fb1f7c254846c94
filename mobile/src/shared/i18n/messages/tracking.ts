import { defineMessages } from '@camelbell/domain';

export const tracking = defineMessages({
  en: {
    panel: {
      limited: 'Live tracking limited',
      limitedCause: {
        foreground: 'The position updates only while the driver has the app open.',
        off: 'The driver’s phone is not sharing its location.',
      },
      stale: 'Location not updated since {{time}}',
      staleCause: {
        ping_timeout: 'The truck may have no signal. You can call the driver.',
        listener: 'This phone is not receiving updates. Check your connection.',
      },
      notStarted: 'The truck appears here once the driver shares its location.',
      lastUpdate: 'Last update',
      eta: 'ETA',
      remaining: 'Distance left',
      speed: 'Speed',
      speedValue: '{{speed}} km/h',
      stopped: 'Stopped',
    },
    status: {
      not_started: {
        title: 'Location not shared',
        body: 'Let the shipper see the truck, and get fewer calls on the road.',
      },
      denied: {
        title: 'Location access is off',
        body: 'The shipper cannot see the truck. You can still finish the trip.',
      },
      disabled: {
        title: 'This phone’s location is off',
        body: 'Turn on Location in the phone’s settings. You can still finish the trip.',
      },
      foreground_permission: {
        title: 'Sharing only while the app is open',
        body: 'The shipper sees “Live tracking limited”. Set location access to Always.',
      },
      foreground_preference: {
        title: 'Sharing only while the app is open',
        body: 'You chose this in Settings. The shipper sees “Live tracking limited”.',
      },
      approximate: {
        title: 'Sharing an approximate location',
        body: 'It can be kilometres off. Turn on precise location.',
      },
      no_fix: {
        title: 'Waiting for a GPS signal',
        body: 'Sharing is on. You can finish the trip without a position.',
      },
      sharing: {
        title: 'Sharing your location',
        body: 'Also with the screen off. It stops when the order ends.',
      },
    },
    lastPing: 'Last position: {{time}}',
    queued: 'Saved to send later: {{total}}',
    start: 'Start sharing',
    openPhoneSettings: 'Open phone settings',
    openSettings: 'Change in Settings',
    explain: {
      foreground: {
        title: 'Share your location for this trip?',
        body: 'The shipper sees where the truck is until the order ends, and the route is your evidence in a dispute. Continuous GPS uses extra battery.',
      },
      background: {
        title: 'Keep sharing with the screen off?',
        body: 'Camelbell then sends the truck’s location to the shipper during a trip, even when the app is closed or not in use. Choose “Always” or “Allow all the time” next.',
      },
      accept: 'Continue',
      decline: 'Not now',
    },
    notification: {
      title: 'Sharing the truck’s location',
      body: 'The shipper can see it until the order ends.',
    },
  },
  zh: {
    panel: {
      limited: '实时定位受限',
      limitedCause: {
        foreground: '司机打开应用时，位置才会更新。',
        off: '司机的手机未共享位置。',
      },
      stale: '位置自{{time}}起未更新',
      staleCause: {
        ping_timeout: '车辆可能没有信号，可致电司机。',
        listener: '本机收不到最新位置，请检查网络。',
      },
      notStarted: '司机共享位置后，这里会显示车辆。',
      lastUpdate: '最近更新',
      eta: '预计送达',
      remaining: '剩余里程',
      speed: '车速',
      speedValue: '{{speed}}公里/小时',
      stopped: '停车中',
    },
    status: {
      not_started: { title: '尚未共享位置', body: '让货主看到车辆位置，路上少接催问电话。' },
      denied: { title: '定位权限已关闭', body: '货主看不到车辆位置，但不影响完成运输。' },
      disabled: { title: '手机定位已关闭', body: '请在手机设置中打开定位。不影响完成运输。' },
      foreground_permission: {
        title: '仅在打开应用时共享',
        body: '货主会看到“实时定位受限”。请将定位权限改为“始终允许”。',
      },
      foreground_preference: {
        title: '仅在打开应用时共享',
        body: '您已在设置中选择此项，货主会看到“实时定位受限”。',
      },
      approximate: { title: '正在共享大致位置', body: '误差可达数公里，请开启精确位置。' },
      no_fix: { title: '正在等待定位信号', body: '共享已开启。没有定位也能完成运输。' },
      sharing: { title: '正在共享位置', body: '锁屏后继续共享，订单结束后自动停止。' },
    },
    lastPing: '最近定位：{{time}}',
    queued: '{{total}}条位置待联网后发送',
    start: '开始共享',
    openPhoneSettings: '前往手机设置',
    openSettings: '前往设置修改',
    explain: {
      foreground: {
        title: '共享本次运输的位置？',
        body: '订单结束前，货主可以看到车辆位置；发生纠纷时，轨迹也是您的凭证。持续定位会增加耗电。',
      },
      background: {
        title: '锁屏后继续共享？',
        body: '运输途中，即使应用已关闭或未在使用，驼铃也会向货主发送车辆位置。请在下一步选择“始终允许”。',
      },
      accept: '继续',
      decline: '暂不',
    },
    notification: { title: '正在共享车辆位置', body: '订单结束前，货主可以看到车辆位置。' },
  },
});
