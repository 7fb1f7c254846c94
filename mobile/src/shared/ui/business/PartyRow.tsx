import type { Profile, Truck } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../format';
import { Avatar, Row, Stack, Text } from '../base';
import { PartyName } from './PartyName';

interface PartyRowProps {
  profile: Profile;
  truck?: Truck;
  /** At the right edge: a price or a control. */
  trailing?: ReactNode;
}

export function PartyRow({ profile, truck, trailing }: PartyRowProps) {
  const { formatTripCounts, formatTruck } = useFormat();
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={profile.surname} />
      <Stack flex gap="xxs">
        <Row align="flex-start">
          <Stack flex gap="xxs">
            <PartyName profile={profile} />
            <Text variant="meta" tone="secondary">
              {formatTripCounts(profile)}
            </Text>
          </Stack>
          {trailing}
        </Row>
        {truck && (
          <Text variant="meta" tone="onTint">
            {formatTruck(truck)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
