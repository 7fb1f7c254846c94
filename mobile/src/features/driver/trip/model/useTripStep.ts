import {
  AUTO_RELEASE_DELAY_MS,
  findTimelineEntry,
  getHeldForDriver,
  HOUR_MS,
  planOrderCommand,
  type Order,
  type OrderStep,
  type TripStep,
} from '@camelbell/domain';
import { useState } from 'react';
import { getRemoteDistanceKm, useTransferRows } from '@/features/common/order';
import { useStartSharing } from '@/features/driver/tracking';
import { getNow, useCall, useErrorToast, useLostReplyRecovery } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useConfirm, useToast, type ConfirmOptions } from '@/shared/ui';
import { readStepPosition } from '../lib/stepPosition';

const RELEASE_HOURS = String(AUTO_RELEASE_DELAY_MS / HOUR_MS);

export function useTripStep(order: Order) {
  const { t } = useTranslation('trip');
  const { formatKm } = useFormat();
  const { location } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const getTransferRows = useTransferRows();
  const stepCall = useCall('markTripStep');
  const { ensureSharingStarted } = useStartSharing(order.id);
  const [isLocating, setIsLocating] = useState(false);
  const [sentStep, setSentStep] = useState<TripStep>('arrive');

  function buildConfirmation(step: TripStep, { entry, after }: OrderStep): ConfirmOptions {
    const isDisputed = after.status === 'disputed';
    const distanceKm = getRemoteDistanceKm(order, entry);
    const stop = step === 'deliver' ? 'dest' : 'origin';
    return {
      title: t(`step.${step}.title`),
      body: isDisputed ? t('evidenceOnly') : t(`step.${step}.body`, { hours: RELEASE_HOURS }),
      rows: [
        ...getTransferRows(entry.transfers.filter((transfer) => transfer.to === 'driver')),
        isDisputed
          ? { label: t('frozen'), value: after.escrow_cny }
          : { label: t('held'), value: getHeldForDriver(after) },
      ],
      warning:
        distanceKm === null ? undefined : t(`farFrom.${stop}`, { distance: formatKm(distanceKm) }),
      confirmLabel: t(`step.${step}.label`),
    };
  }

  async function markStep(step: TripStep): Promise<void> {
    setIsLocating(true);
    const position = await readStepPosition(location);
    setIsLocating(false);

    const plan = planOrderCommand(order, { event: step, by: 'driver', now: getNow(), position });
    if (plan.kind !== 'step' || !(await confirm(buildConfirmation(step, plan)))) return;

    setSentStep(step);
    const outcome = await stepCall.send({ order_id: order.id, step, position });
    if (!outcome.ok) return showErrorToast(outcome.error);
    await finishStep(step);
  }

  async function finishStep(step: TripStep): Promise<void> {
    showToast(t(`step.${step}.done`));
    await ensureSharingStarted();
  }

  const isRecorded = findTimelineEntry(order, sentStep) !== undefined;
  useLostReplyRecovery(stepCall, isRecorded, () => void finishStep(sentStep));

  return { markStep, isPending: isLocating || stepCall.isPending, isOffline: stepCall.isOffline };
}
