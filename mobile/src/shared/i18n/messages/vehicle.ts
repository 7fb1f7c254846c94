import { defineMessages } from '@camelbell/domain';

export const vehicle = defineMessages({
  en: {
    title: 'My truck',
    empty: {
      title: 'No verified truck yet',
      body: 'Your truck is reviewed together with your identity.',
      action: 'Open verification',
    },
    current: 'Current truck',
    replacement: 'New truck',
    pendingNote: 'You keep working with your current truck until the new one is approved.',
    rejected: 'Your change of truck was rejected',
    change: 'Change truck',
    changeNote:
      'Support reviews every change. Once it is approved, your open quotes end and you quote again with the new truck.',
    photo: 'Registration photo',
    photoHint: 'The registration certificate, with the plate and capacity easy to read.',
    discardBody: 'The photo is not saved on this phone, so you would take it again.',
  },
  zh: {
    title: '我的车辆',
    empty: {
      title: '还没有认证车辆',
      body: '车辆信息随实名认证一起审核。',
      action: '查看实名认证',
    },
    current: '当前车辆',
    replacement: '新车辆',
    pendingNote: '新车辆通过审核前，您仍可使用当前车辆接单。',
    rejected: '更换车辆未通过审核',
    change: '更换车辆',
    changeNote: '更换车辆需重新审核。通过后，未成交的报价会失效，请用新车辆重新报价。',
    photo: '行驶证照片',
    photoHint: '请拍摄行驶证，确保车牌号和核定载重清晰。',
    discardBody: '照片不会保存在手机上，下次需重新拍摄。',
  },
});
