import { formatYuan } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Button } from '@/shared/ui';
import { isPaymentUnresolved } from '../lib/paymentPhase';
import type { Payment } from '../model/usePayment';

interface PaymentButtonsProps {
  payment: Payment;
  totalCny: number;
  disabled: boolean;
}

export function PaymentButtons({ payment, totalCny, disabled }: PaymentButtonsProps) {
  const { t } = useTranslation('payment');
  const { phase, isPaying, isChecking } = payment;
  const submitPayment = () => void payment.submitPayment();

  if (isPaying || !isPaymentUnresolved(phase)) {
    return (
      <Button
        icon="lock-closed"
        label={t('pay', { amount: formatYuan(totalCny) })}
        loading={isPaying}
        disabled={disabled}
        onPress={submitPayment}
      />
    );
  }
  return (
    <>
      {phase.status === 'checkout' ? (
        <Button
          icon="open-outline"
          label={t('openCheckout')}
          disabled={disabled}
          onPress={() => void payment.openCheckout(phase.checkout_url)}
        />
      ) : (
        <Button label={t('resume')} disabled={disabled} onPress={submitPayment} />
      )}
      <Button
        variant="outline"
        label={t('check')}
        loading={isChecking}
        disabled={disabled}
        onPress={() => void payment.checkPayment()}
      />
    </>
  );
}
