import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser, useOwnProfile, useRole } from '@/shared/session';
import { Avatar, Card, Icon, Row, Stack, Text, VerifyStatusBadge } from '@/shared/ui';
import { maskOwnPhone } from '../lib/maskOwnPhone';

export function ProfileCard() {
  const { t } = useTranslation();
  const { formatRating, formatTripCounts } = useFormat();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const roleName = t(`role.${useRole()}`);
  const { data: profile } = useOwnProfile();

  return (
    <Card testID="profile-card" onPress={() => navigation.navigate('Verification')}>
      <Row gap="md">
        <Avatar size="lg" name={user.legal_name ?? ''} />
        <Stack flex gap="xs">
          <Row wrap>
            <Text variant="place">{user.legal_name ?? roleName}</Text>
            <VerifyStatusBadge status={user.verify_status} />
          </Row>
          <Text variant="meta" tone="secondary">
            {joinFacts(user.legal_name !== null && roleName, maskOwnPhone(user.phone))}
          </Text>
          {profile && user.verify_status === 'verified' && (
            <Row gap="xs">
              {profile.rating_count > 0 && <Icon name="star" size="xs" tone="star" />}
              <Text flex variant="meta" tone="secondary">
                {joinFacts(formatRating(profile), formatTripCounts(profile))}
              </Text>
            </Row>
          )}
        </Stack>
        <Icon name="chevron-forward" size="sm" tone="secondary" />
      </Row>
    </Card>
  );
}
