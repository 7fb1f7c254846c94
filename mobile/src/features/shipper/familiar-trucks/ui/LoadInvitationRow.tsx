import { assessFit, type FamiliarTruck, type Load } from '@camelbell/domain';
import { FitLine, Row, Stack } from '@/shared/ui';
import { useLoadInvitations } from '../model/useLoadInvitations';
import { InviteButton } from './InviteButton';

export function LoadInvitationRow({ load, truck }: { load: Load; truck: FamiliarTruck }) {
  const invitations = useLoadInvitations(load.id);
  const fit = assessFit(load, truck.truck);
  return (
    <Row>
      <Stack flex>
        <FitLine fit={fit} />
      </Stack>
      {!fit.mismatches.includes('overweight') && (
        <InviteButton driverId={truck.driver_id} invitations={invitations} />
      )}
    </Row>
  );
}
