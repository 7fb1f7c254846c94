import { canAddOrderPhoto, getOtherRole, type Order } from '@camelbell/domain';
import { CargoFacts, RouteSummary } from '@/features/common/load-facts';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Card, PartyRow, Section, Text, Timeline } from '@/shared/ui';
import { useTimelineSteps } from '../model/useTimelineSteps';
import { MoneySection } from './MoneySection';
import { OrderPhotos } from './OrderPhotos';
import { RatingCard } from './RatingCard';

/** The sections that both roles see below the hero card and the map. */
export function OrderDetails({ order, now }: { order: Order; now: number }) {
  const { t } = useTranslation('order');
  const role = useRole();
  const timelineSteps = useTimelineSteps(order, now);
  const hasDeliveryPhotos = order.photos.some((photo) => photo.kind === 'delivery');

  return (
    <>
      <RatingCard order={order} now={now} />
      {(hasDeliveryPhotos || canAddOrderPhoto(order, role, 'delivery')) && (
        <Card testID="delivery-photos">
          <Text role="heading" variant="title">
            {t('photos.delivery')}
          </Text>
          <OrderPhotos order={order} kind="delivery" author="driver" />
        </Card>
      )}
      <Card>
        <PartyRow
          profile={order[getOtherRole(role)]}
          truck={role === 'shipper' ? order.truck : undefined}
        />
      </Card>
      <MoneySection order={order} />
      <Section title={t('timeline.title')}>
        <Card testID="order-timeline">
          <Timeline steps={timelineSteps} />
        </Card>
      </Section>
      <Section title={t('route')}>
        <RouteSummary load={order.load} />
      </Section>
      <CargoFacts load={order.load} />
    </>
  );
}
