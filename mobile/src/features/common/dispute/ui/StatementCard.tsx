import type { Order } from '@camelbell/domain';
import { isDisputeResponseDue, OrderPhotos } from '@/features/common/order';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Card, Row, Text } from '@/shared/ui';
import type { Statement } from '../lib/statements';
import { ResponseForm } from './ResponseForm';

interface StatementCardProps {
  order: Order;
  statement: Statement;
  caption?: string;
}

export function StatementCard({ order, statement: { author, text }, caption }: StatementCardProps) {
  const { t } = useTranslation('dispute');
  const role = useRole();
  const isOwn = author === role;
  const needsResponse = isOwn && isDisputeResponseDue(order, role);
  const placeholder = t(order.status === 'disputed' ? 'statement.awaited' : 'statement.missing');

  return (
    <Card highlighted={needsResponse} testID={`statement-${author}`}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="title">
          {t(`statement.${isOwn ? 'own' : author}`)}
        </Text>
        <Text variant="meta" tone="secondary">
          {caption}
        </Text>
      </Row>
      {needsResponse ? (
        <ResponseForm order={order} />
      ) : (
        <Text tone={text === null ? 'secondary' : 'default'}>{text ?? placeholder}</Text>
      )}
      {author !== 'support' && <OrderPhotos order={order} kind="dispute" author={author} />}
    </Card>
  );
}
