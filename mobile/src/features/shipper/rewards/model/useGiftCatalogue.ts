import { useState } from 'react';
import { useLiveList } from '@/shared/api';
import { selectGifts } from '@/shared/api/queries/rewards';

export function useGiftCatalogue() {
  const gifts = useLiveList(selectGifts());
  const [selectedGiftId, selectGift] = useState<string | null>(null);
  // Looked up on each render, so that the open sheet follows a change of cost.
  const selectedGift = gifts.data?.find((gift) => gift.id === selectedGiftId);
  return { gifts, selectedGift, selectGift };
}
