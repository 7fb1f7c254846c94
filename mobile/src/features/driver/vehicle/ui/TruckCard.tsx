import type { Truck } from '@camelbell/domain';
import { TruckRows } from '@/features/common/verification';
import { Avatar, Card, Divider, Row, Stack, Text, VerifyStatusBadge } from '@/shared/ui';

interface TruckCardProps {
  caption: string;
  truck: Truck;
  status: 'pending' | 'verified';
}

export function TruckCard({ caption, truck, status }: TruckCardProps) {
  return (
    <Card testID={`${status}-truck`}>
      <Row gap="md">
        <Avatar icon="truck" />
        <Stack flex gap="none">
          <Row justify="space-between">
            <Text variant="meta" tone="secondary">
              {caption}
            </Text>
            <VerifyStatusBadge status={status} />
          </Row>
          <Text variant="price">{truck.plate}</Text>
        </Stack>
      </Row>
      <Divider />
      <TruckRows truck={truck} />
    </Card>
  );
}
