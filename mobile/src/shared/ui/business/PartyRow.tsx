import type { Profile, Truck } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import { Avatar, Icon, Row, Stack, Text } from '../base';
import { Badge } from '../feedback';

interface PartyRowProps {
  profile: Profile;
  truck?: Truck;
  /** At the right edge: a price or a control. */
  trailing?: ReactNode;
}

export function PartyRow({ profile, truck, trailing }: PartyRowProps) {
  const { t } = useTranslation();
  const { formatPartyName, formatRating, formatTripCounts, formatTruck } = useFormat();
  const rating = formatRating(profile);
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={profile.surname} />
      <Stack flex gap="xxs">
        <Row align="flex-start">
          <Stack flex gap="xxs">
            <Row wrap gap="xs">
              <Text variant="title">{formatPartyName(profile)}</Text>
              {profile.rating_count === 0 ? (
                <Badge label={rating} tone="info" />
              ) : (
                <Row gap="xxs" accessible role="img" aria-label={t('party.rating', { rating })}>
                  <Icon name="star" size="xs" tone="star" />
                  <Text variant="label">{rating}</Text>
                </Row>
              )}
            </Row>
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
