import { formatInteger, isOrderTrackable } from '@camelbell/domain';
import {
  OrderBottomBar,
  OrderDetails,
  OrderHero,
  OrderLoader,
  type LoadedOrderProps,
} from '@/features/common/order';
import { SaveTruckButton } from '@/features/shipper/familiar-trucks';
import {
  PaymentNotice,
  PaymentSheet,
  usePayment,
  usePaymentSheet,
} from '@/features/shipper/payment';
import { TrackingPanel } from '@/features/shipper/tracking';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Notice, Screen } from '@/shared/ui';
import { getMainAction } from '../lib/mainAction';
import { MainButton } from './MainButton';

export function OrderScreen() {
  const { t } = useTranslation('shipperOrder');
  return <OrderLoader title={t('title')} Content={OrderContent} />;
}

function OrderContent({ order, now, screenProps }: LoadedOrderProps) {
  const { t } = useTranslation('shipperOrder');
  const navigation = useAppNavigation();
  const payment = usePayment(order);
  const paymentSheet = usePaymentSheet(order, payment.phase);
  const mainAction = getMainAction(order, now);

  const bottomBar = (
    <OrderBottomBar order={order}>
      <MainButton order={order} action={mainAction} onPay={paymentSheet.open} />
    </OrderBottomBar>
  );

  return (
    <Screen {...screenProps} bottomBar={bottomBar} testID="order-screen">
      <OrderHero order={order} now={now}>
        {!paymentSheet.isOpen && <PaymentNotice order={order} payment={payment} />}
        {mainAction === 'confirm' && (
          <Button
            variant="outline"
            size="small"
            label={t('reportProblem')}
            onPress={() => navigation.navigate('Dispute', { orderId: order.id })}
          />
        )}
        {order.points > 0 && (
          <Notice
            tone="brand"
            icon="gift"
            message={t('pointsEarned', { points: formatInteger(order.points) })}
          />
        )}
      </OrderHero>
      <OrderDetails order={order} now={now}>
        {isOrderTrackable(order) && <TrackingPanel order={order} />}
        {order.status === 'completed' && <SaveTruckButton order={order} />}
      </OrderDetails>
      {paymentSheet.isOpen && (
        <PaymentSheet order={order} now={now} payment={payment} onClose={paymentSheet.close} />
      )}
    </Screen>
  );
}
