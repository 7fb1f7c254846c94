import type { Load } from '@camelbell/domain';
import { useState } from 'react';
import { useIsOffline } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { BottomBar, Button } from '@/shared/ui';
import { useCancelLoad } from '../model/useCancelLoad';
import { TargetPriceSheet } from './TargetPriceSheet';

export function OpenLoadBar({ load }: { load: Load }) {
  const { t } = useTranslation(['loadDetail', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { cancelLoad, isCancelling } = useCancelLoad(load);
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);

  const secondaryButtons = (
    <>
      <Button
        variant="outline"
        label={t('cancel.short')}
        aria-label={t('cancel.action')}
        disabled={isOffline || isCancelling}
        onPress={cancelLoad}
      />
      <Button
        variant="outline"
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('PostLoad', { editLoadId: load.id })}
      />
    </>
  );

  return (
    <BottomBar leading={secondaryButtons}>
      <Button
        variant="secondary"
        label={t(load.target_price_cny === null ? 'price.set' : 'price.raise')}
        disabled={isOffline}
        onPress={() => setIsPriceSheetOpen(true)}
      />
      {isPriceSheetOpen && (
        <TargetPriceSheet load={load} onClose={() => setIsPriceSheetOpen(false)} />
      )}
    </BottomBar>
  );
}
