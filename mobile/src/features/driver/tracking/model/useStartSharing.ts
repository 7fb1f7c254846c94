import { getIsForegroundOnly, refreshLocationAccess, useDevice } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { useConfirm } from '@/shared/ui';
import { addTrip, hasTrip } from './tripStore';

export function useStartSharing(orderId: string) {
  const { t } = useTranslation('tracking');
  const { location } = useDevice();
  const confirm = useConfirm();

  function explainPermission(permission: 'foreground' | 'background'): Promise<boolean> {
    return confirm({
      title: t(`explain.${permission}.title`),
      body: t(`explain.${permission}.body`),
      confirmLabel: t('explain.accept'),
      cancelLabel: t('explain.decline'),
    });
  }

  /** The trip is tracked in whichever mode results, so the shipper also learns of a refusal. */
  async function startSharing(): Promise<void> {
    // Precedes the prompts, because Android may kill the app while its settings are open.
    addTrip(orderId);
    let permission = await location.getPermission();
    if (permission === 'undetermined' && (await explainPermission('foreground'))) {
      permission = await location.requestForegroundPermission();
    }
    const canUpgrade = permission === 'foreground' && !getIsForegroundOnly();
    if (canUpgrade && (await explainPermission('background'))) {
      await location.requestBackgroundPermission();
    }
    await refreshLocationAccess();
  }

  /** Prompts at most once per trip. */
  async function ensureSharingStarted(): Promise<void> {
    if (!hasTrip(orderId)) await startSharing();
  }

  return { startSharing, ensureSharingStarted };
}
