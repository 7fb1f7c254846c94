import { defineMessages } from '@camelbell/domain';

export const availability = defineMessages({
  en: {
    switch: 'Available',
    off: 'Turn on Available so shippers can invite you.',
    publishing: 'Sharing where you are…',
    on: 'Available in {{place}}\nEnds: {{time}}',
    change: 'Change',
    search: {
      title: 'Where are you available?',
      useGps: 'Use my current position',
      gpsPrivacy: 'Shippers see it to about 1 km.',
      noPosition: 'Your position is not available. Search for the city where you want a load.',
    },
  },
  zh: {
    switch: '空车接单',
    off: '打开“空车接单”，附近货主就能邀请您报价',
    publishing: '正在发布空车位置…',
    on: '空车位置：{{place}}\n{{time}}自动关闭',
    change: '更改',
    search: {
      title: '您在哪里等货？',
      useGps: '使用当前位置',
      gpsPrivacy: '货主只能看到约1公里范围的位置',
      noPosition: '无法获取您的位置，请搜索要等货的城市。',
    },
  },
});
