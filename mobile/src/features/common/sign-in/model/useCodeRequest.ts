import { SECOND_MS, type CallInput } from '@camelbell/domain';
import { useState } from 'react';
import { callSignIn, getNow, toApiError, useAction } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';

export interface SentCode {
  /** E.164. */
  phone: string;
  resendAt: number;
}

/** Returns the seconds until another code can be requested. */
async function sendCodeRequest(input: CallInput<'requestCode'>): Promise<number> {
  try {
    return (await callSignIn('requestCode', input)).resend_after_s;
  } catch (error) {
    // An unused code was sent a moment ago, such as before a lost reply, and is still valid.
    const { refusal } = toApiError(error);
    if (refusal?.code === 'code_resend_too_soon') return refusal.retry_after_s;
    throw error;
  }
}

export function useCodeRequest() {
  const { language } = useLanguage();
  const { send, isPending, errorMessage, reset } = useAction(sendCodeRequest);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [lastPhone, setLastPhone] = useState('');

  async function requestCode(phone: string): Promise<void> {
    setLastPhone(phone);
    const outcome = await send({ phone, language });
    if (outcome.ok) setSentCode({ phone, resendAt: getNow() + outcome.result * SECOND_MS });
  }

  function changePhone(): void {
    reset();
    setSentCode(null);
  }

  return { sentCode, lastPhone, isPending, errorMessage, requestCode, changePhone };
}

export type CodeRequest = ReturnType<typeof useCodeRequest>;
