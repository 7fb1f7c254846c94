import { collections, type FamiliarTruck } from '@camelbell/domain';
import { useState } from 'react';
import { useLiveDocument, useLiveList } from '@/shared/api';
import { selectFamiliarTrucks } from '@/shared/api/queries/trucks';
import { useUserId, useVerificationGate } from '@/shared/session';

type OpenSheet = { kind: 'add' } | { kind: 'edit' | 'invite'; truck: FamiliarTruck };

export function useFamiliarTrucks(inviteLoadId: string | null) {
  const trucksState = useLiveList(selectFamiliarTrucks(useUserId()));
  const { data: inviteLoad = null } = useLiveDocument(collections.loads, inviteLoadId);
  const { requireVerification } = useVerificationGate();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function openAddSheet(): void {
    if (requireVerification()) setSheet({ kind: 'add' });
  }

  return {
    trucksState,
    inviteLoad,
    sheet,
    openAddSheet,
    openEditSheet: (truck: FamiliarTruck) => setSheet({ kind: 'edit', truck }),
    openInviteSheet: (truck: FamiliarTruck) => setSheet({ kind: 'invite', truck }),
    closeSheet: () => setSheet(null),
  };
}
