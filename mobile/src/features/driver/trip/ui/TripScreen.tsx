import { isOrderTrackable } from '@camelbell/domain';
import { RouteMap } from '@/features/common/load-facts';
import {
  OrderBottomBar,
  OrderDetails,
  OrderHero,
  OrderLoader,
  type LoadedOrderProps,
} from '@/features/common/order';
import { SharingCard } from '@/features/driver/tracking';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ListGroup, ListRow, Screen } from '@/shared/ui';
import { listTripSteps } from '../lib/tripSteps';
import { useTripStep } from '../model/useTripStep';
import { EarningsRow } from './EarningsRow';
import { NextStopBox } from './NextStopBox';
import { StepProgress } from './StepProgress';

export function TripScreen() {
  const { t } = useTranslation('trip');
  return <OrderLoader title={t('title')} Content={TripContent} />;
}

function TripContent({ order, now, screenProps }: LoadedOrderProps) {
  const { t } = useTranslation('trip');
  const navigation = useAppNavigation();
  const { markStep, isPending, isOffline } = useTripStep(order);
  const [nextStep] = listTripSteps(order, now);
  const openReturnLoads = () => navigation.navigate('ReturnLoads', { orderId: order.id });

  function renderMainButton() {
    if (nextStep) {
      return (
        <Button
          label={t(`step.${nextStep}.label`)}
          loading={isPending}
          disabled={isOffline}
          onPress={() => void markStep(nextStep)}
          testID="trip-step"
        />
      );
    }
    if (order.status === 'cancelled' || order.status === 'refunded') {
      return (
        <Button
          label={t('findLoads')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Board' })}
        />
      );
    }
    return (
      <Button
        variant="secondary"
        icon="return-down-back"
        label={t('returnLoads')}
        onPress={openReturnLoads}
      />
    );
  }

  return (
    <Screen
      {...screenProps}
      bottomBar={<OrderBottomBar order={order}>{renderMainButton()}</OrderBottomBar>}
      testID="trip-screen"
    >
      <OrderHero order={order} now={now}>
        {nextStep && <StepProgress order={order} nextStep={nextStep} />}
        {nextStep && <NextStopBox order={order} step={nextStep} now={now} />}
        <EarningsRow order={order} />
      </OrderHero>
      <OrderDetails order={order} now={now}>
        {isOrderTrackable(order) && <SharingCard order={order} now={now} />}
        {isOrderTrackable(order) && <RouteMap load={order.load} />}
        {nextStep && (
          <ListGroup>
            <ListRow icon="return-down-back" title={t('returnLoads')} onPress={openReturnLoads} />
            {nextStep === 'arrive' && (
              <ListRow
                icon="cube-outline"
                title={t('alreadyLoaded')}
                onPress={() => void markStep('load')}
              />
            )}
          </ListGroup>
        )}
      </OrderDetails>
    </Screen>
  );
}
