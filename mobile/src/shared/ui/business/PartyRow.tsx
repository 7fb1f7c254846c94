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
  const tripCounts = formatTripCounts(profile);
  return (
    <Row gap="md" align={truck ? 'flex-start' : 'center'}>
      <Avatar name={profile.surname} />
      <Stack flex gap="xxs">
        <Row align="flex-start">
          <Stack flex gap="xxs">
            <PartyName profile={profile} />
            {tripCounts !== '' && (
              <Text variant="meta" tone="secondary">
                {tripCounts}
              </Text>
            )}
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
