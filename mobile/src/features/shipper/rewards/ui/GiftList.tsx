import { LiveList } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { EmptyState } from '@/shared/ui';
import { useGiftCatalogue } from '../model/useGiftCatalogue';
import { GiftCard } from './GiftCard';
import { RedeemSheet } from './RedeemSheet';

interface GiftListProps {
  pointsBalance: number;
  onRedeemed: () => void;
}

export function GiftList({ pointsBalance, onRedeemed }: GiftListProps) {
  const { t } = useTranslation('rewards');
  const { gifts, selectedGift, selectGift } = useGiftCatalogue();
  return (
    <>
      <LiveList
        state={gifts}
        getKey={(gift) => gift.id}
        renderItem={(gift) => (
          <GiftCard
            gift={gift}
            pointsBalance={pointsBalance}
            onRedeem={() => selectGift(gift.id)}
          />
        )}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('gifts.emptyTitle')}
            body={t('gifts.emptyBody')}
          />
        }
      />
      {selectedGift && (
        <RedeemSheet
          gift={selectedGift}
          pointsBalance={pointsBalance}
          onClose={() => selectGift(null)}
          onRedeemed={onRedeemed}
        />
      )}
    </>
  );
}
