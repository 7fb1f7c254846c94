import { defineMessages } from '@camelbell/domain';

export const signIn = defineMessages({
  en: {
    intro: 'Sign in with your staff phone number.',
    sendCode: 'Send code',
    codeSent: 'We sent a code to {{phone}}.',
    code: 'Code',
    submit: 'Sign in',
    resendCode: 'Send a new code',
    changePhone: 'Use another number',
  },
  zh: {
    intro: '请使用客服手机号登录',
    sendCode: '获取验证码',
    codeSent: '验证码已发送至 {{phone}}',
    code: '验证码',
    submit: '登录',
    resendCode: '重新发送',
    changePhone: '更换手机号',
  },
});
