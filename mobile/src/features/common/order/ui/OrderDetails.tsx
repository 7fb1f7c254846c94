import { formatOrderNumber, type Order } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { CargoFacts, RouteSummary } from '@/features/common/load-facts';
import { useTranslation } from '@/shared/i18n';
import { Card, DeferredContent, ListGroup, ListRow, Section, Timeline } from '@/shared/ui';
import { useTimelineSteps } from '../model/useTimelineSteps';
import { CopyButton } from './CopyButton';
import { CounterpartyCard } from './CounterpartyCard';
import { DeliveryPhotosCard } from './DeliveryPhotosCard';
import { MoneySection } from './MoneySection';
import { RatingCard } from './RatingCard';

interface OrderDetailsProps {
  order: Order;
  now: number;
  /** The role's own sections, such as its map, shown above the other party. */
  children: ReactNode;
}

/** The sections below the hero card, for both roles. */
export function OrderDetails({ order, now, children }: OrderDetailsProps) {
  const { t } = useTranslation('order');
  const timelineSteps = useTimelineSteps(order, now);
  const orderNumber = formatOrderNumber(order.id);

  return (
    <>
      <RatingCard order={order} now={now} />
      <DeliveryPhotosCard order={order} />
      {children}
      <CounterpartyCard order={order} now={now} />
      <DeferredContent>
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
        <ListGroup>
          <ListRow
            title={t('number.title')}
            subtitle={orderNumber}
            accessory={<CopyButton label={t('number.copy')} text={orderNumber} />}
          />
        </ListGroup>
      </DeferredContent>
    </>
  );
}
