import { defineMessages } from '@camelbell/domain';

export const reviews = defineMessages({
  en: {
    title: 'Reviews',
    empty: 'Nobody is waiting for a review.',
    choose: 'Choose a review from the list. The oldest is first.',
    kind: { identity: 'Identity', vehicle: 'Change of truck' },
    photo: { identity: 'Photo of the ID card', vehicle: 'Photo of the registration certificate' },
    submittedAt: 'Submitted',
    instruction: {
      identity: 'Check the name against the photo, then type the number from it.',
      vehicle: 'Check the plate, type, length and capacity against the photo.',
    },
    idNumber: 'ID number on the photo',
    approve: 'Approve',
    approved: 'Approved: {{name}}',
    rejectReason: 'Reason for rejection',
    rejectHint: 'The user reads this and can submit again.',
    reject: 'Reject',
    rejected: 'Rejected: {{name}}',
  },
  zh: {
    title: '认证审核',
    empty: '暂无待审核的申请',
    choose: '请从列表中选择一条申请，最早提交的排在最前',
    kind: { identity: '实名认证', vehicle: '更换车辆' },
    photo: { identity: '身份证照片', vehicle: '行驶证照片' },
    submittedAt: '提交时间',
    instruction: {
      identity: '请先对照照片核对姓名，再录入照片上的号码',
      vehicle: '请对照照片核对车牌、车型、车长和载重',
    },
    idNumber: '照片上的身份证号',
    approve: '通过',
    approved: '已通过：{{name}}',
    rejectReason: '驳回原因',
    rejectHint: '用户会看到此原因，并可重新提交',
    reject: '驳回',
    rejected: '已驳回：{{name}}',
  },
});
