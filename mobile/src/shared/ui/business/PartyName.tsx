import type { Profile } from '@camelbell/domain';
import { useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import type { TextVariant } from '../../theme';
import { Icon, Row, Text } from '../base';
import { Badge } from '../feedback';

interface PartyNameProps {
  profile: Profile;
  variant?: TextVariant;
}

/** The display name, followed by the rating. */
export function PartyName({ profile, variant = 'title' }: PartyNameProps) {
  const { t } = useTranslation();
  const { formatPartyName, formatRating } = useFormat();
  const rating = formatRating(profile);
  return (
    <Row wrap gap="xs">
      <Text variant={variant}>{formatPartyName(profile)}</Text>
      {profile.rating_count === 0 ? (
        <Badge label={rating} tone="info" />
      ) : (
        <Row gap="xxs" accessible role="img" aria-label={t('party.rating', { rating })}>
          <Icon name="star" size="xs" tone="star" />
          <Text variant="label">{rating}</Text>
        </Row>
      )}
    </Row>
  );
}
