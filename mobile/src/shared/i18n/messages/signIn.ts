import { defineMessages } from '@camelbell/domain';

export const signIn = defineMessages({
  en: {
    tagline: 'Find a truck. Find a load.\nPayment held safe until delivery.',
    phone: {
      label: 'Phone number',
      placeholder: 'Mainland mobile number',
      submit: 'Get code',
      newAccount: 'A new number gets a free account.',
    },
    code: {
      sentTo: 'We sent a code to {{phone}}',
      label: 'Verification code',
      placeholder: '6 digits',
      submit: 'Sign in',
      resend: 'Send a new code',
      resendIn: 'Resend in {{seconds}} s',
      changePhone: 'Change number',
    },
    role: {
      title: 'How will you use Camelbell?',
      hint: 'A phone number has one role, and it cannot be changed later.',
      shipper: {
        name: 'Shipper',
        description: 'Post loads, agree on a price, and pay into escrow.',
        submit: 'Continue as a shipper',
      },
      driver: {
        name: 'Driver',
        description: 'Find loads, quote, and set off with your pay already secured.',
        submit: 'Continue as a driver',
      },
      choose: 'Choose a role',
      changePhone: 'Change number',
    },
  },
  zh: {
    tagline: '找车找货，在线议价\n运费托管，货到即付',
    phone: {
      label: '手机号',
      placeholder: '请输入手机号',
      submit: '获取验证码',
      newAccount: '未注册的手机号将免费创建账号',
    },
    code: {
      sentTo: '验证码已发送至{{phone}}',
      label: '验证码',
      placeholder: '6位数字',
      submit: '登录',
      resend: '重新获取',
      resendIn: '{{seconds}}秒后重发',
      changePhone: '更换手机号',
    },
    role: {
      title: '请选择您的身份',
      hint: '一个手机号只对应一种身份，选定后不能更改。',
      shipper: {
        name: '我是货主',
        description: '发布货源，在线议价，运费由平台托管。',
        submit: '以货主身份继续',
      },
      driver: {
        name: '我是司机',
        description: '找货报价，运费托管到位再出发。',
        submit: '以司机身份继续',
      },
      choose: '请选择身份',
      changePhone: '更换手机号',
    },
  },
});
