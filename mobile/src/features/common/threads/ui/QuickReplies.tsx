import type { Load, Thread } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Chip, ChipRow } from '@/shared/ui';
import { getMidpointPrice, getNamedPrices, listCounterPrices } from '../lib/prices';
import type { ThreadActions } from '../model/useThreadActions';

const PHRASE_KEYS = ['first', 'second', 'third'] as const;

interface QuickRepliesProps {
  load: Load;
  thread: Thread;
  threadActions: ThreadActions;
  onSendPhrase: (phrase: string) => void;
}

/** Prices open the offer sheet for review. Phrases are sent at once. */
export function QuickReplies({ load, thread, threadActions, onSendPhrase }: QuickRepliesProps) {
  const { t } = useTranslation(['threads', 'offers']);
  const { formatYuan } = useFormat();
  const role = useRole();
  const { listActions, isDisabled, openOfferSheet } = threadActions;

  const canCounter = listActions(thread).includes('counter');
  const namedPrices = getNamedPrices(thread, load.target_price_cny);
  const midpointCny = canCounter ? getMidpointPrice(namedPrices) : null;
  const counterPrices = canCounter ? listCounterPrices(namedPrices, role) : [];
  const stage = thread.status === 'booked' ? 'booked' : 'negotiating';
  const phrases = PHRASE_KEYS.map((key) => t(`phrase.${role}.${stage}.${key}`));

  return (
    <ChipRow scroll>
      {midpointCny !== null && (
        <Chip
          selected
          label={t('offers:midpoint', { amount: formatYuan(midpointCny) })}
          disabled={isDisabled}
          onPress={() => openOfferSheet(thread, midpointCny)}
        />
      )}
      {counterPrices.map((priceCny) => (
        <Chip
          key={priceCny}
          label={t('composer.counterAt', { amount: formatYuan(priceCny) })}
          disabled={isDisabled}
          onPress={() => openOfferSheet(thread, priceCny)}
        />
      ))}
      {phrases.map((phrase) => (
        <Chip key={phrase} label={phrase} onPress={() => onSendPhrase(phrase)} />
      ))}
    </ChipRow>
  );
}
