import type { Order, TimelineEntry } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import type { TimelineStep } from '@/shared/ui';
import { getRemoteDistanceKm, listPastEntries, listUpcomingEntries } from '../lib/timeline';
import { useTransferRows } from './useTransferRows';

export function useTimelineSteps(order: Order, now: number): TimelineStep[] {
  const { t } = useTranslation('order');
  const { formatDateTime, formatKm, formatYuan } = useFormat();
  const getTransferRows = useTransferRows();

  function describeEntry(entry: TimelineEntry): Pick<TimelineStep, 'title' | 'detail'> {
    const lines: string[] = getTransferRows(entry.transfers).map(({ label, value }) =>
      t('timeline.transfer', { label, amount: formatYuan(value) }),
    );
    const distanceKm = getRemoteDistanceKm(order, entry);
    if (distanceKm !== null) lines.push(t('timeline.remote', { distance: formatKm(distanceKm) }));
    return {
      title: t(`event.${entry.event}`, { actor: t(`actor.${entry.by}`) }),
      detail: lines.join('\n'),
    };
  }

  const steps: TimelineStep[] = [
    { title: t('timeline.booked'), state: 'done', time: formatDateTime(order.created_at, now) },
    ...listPastEntries(order).map((entry): TimelineStep => ({
      ...describeEntry(entry),
      state: 'done',
      time: formatDateTime(entry.at, now),
    })),
    ...listUpcomingEntries(order)
      .map(describeEntry)
      .map(({ title, detail }, index): TimelineStep =>
        index === 0
          ? { title: t('timeline.next', { step: title }), detail, state: 'current' }
          : { title, detail, state: 'upcoming' },
      ),
  ];
  if (order.status === 'disputed') steps.push({ title: t('timeline.decision'), state: 'current' });
  return steps;
}
