import { getOtherRole } from '@camelbell/domain';
import { useNow } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Chip, ErrorNotice, Notice, Sheet, Stack, Text } from '@/shared/ui';
import { getOfferKind } from '../lib/threadActions';
import { useOfferForm, type OfferFormOptions } from '../model/useOfferForm';
import { usePriceHint } from '../model/usePriceHint';
import { DealAmounts } from './DealAmounts';
import { PriceSteps } from './PriceSteps';

/** Sends a quote or a counter-offer for either role. The sheet is open while it is mounted. */
export function OfferSheet(props: OfferFormOptions) {
  const { load, thread, onClose } = props;
  const { t } = useTranslation(['offers', 'errors']);
  const { formatCargo, formatLane, formatPartyName, formatWindow, formatYuan } = useFormat();
  const role = useRole();
  const now = useNow();
  const offerForm = useOfferForm(props);
  const { form, priceCny, midpointCny, setPrice } = offerForm;
  const priceHint = usePriceHint(load, thread, priceCny);

  const offerKind = getOfferKind(thread, role);
  const recipientName = formatPartyName(thread?.[getOtherRole(role)] ?? load.shipper);

  return (
    <Sheet
      title={t(`sheet.title.${offerKind}`, { name: recipientName })}
      dismissible={!offerForm.isPending}
      onClose={onClose}
    >
      {offerForm.hasLoadChanged && (
        <Notice
          tone="warning"
          title={t('sheet.loadChanged')}
          message={joinFacts(formatLane(load), formatCargo(load), formatWindow(load, now))}
          action={{ label: t('sheet.acknowledge'), onPress: offerForm.acknowledgeLoadChange }}
        />
      )}
      <Stack gap="sm">
        <form.AppField name="price">
          {(field) => (
            <field.AmountField
              label={t('sheet.price')}
              emphasized
              selectTextOnFocus
              hint={priceHint}
            />
          )}
        </form.AppField>
        <PriceSteps priceCny={priceCny} onChange={setPrice} />
        {midpointCny !== null && (
          <Chip
            icon="swap-horizontal"
            label={t('midpoint', { amount: formatYuan(midpointCny) })}
            selected={priceCny === midpointCny}
            onPress={() => setPrice(midpointCny)}
          />
        )}
      </Stack>
      <form.AppField name="message">
        {(field) => (
          <field.TextField hideLabel label={t('sheet.message')} placeholder={t('sheet.message')} />
        )}
      </form.AppField>
      <DealAmounts load={load} priceCny={priceCny} />
      {offerForm.isOffline && <Notice tone="warning" message={t('errors:offline')} />}
      <ErrorNotice message={offerForm.errorMessage} />
      <Stack gap="sm">
        <form.AppForm>
          <form.SubmitButton
            label={t(`sheet.submit.${offerKind}`)}
            disabled={offerForm.isOffline || offerForm.hasLoadChanged}
            testID="offer-submit"
          />
        </form.AppForm>
        <Text variant="meta" tone="secondary" align="center">
          {t('sheet.binding', { name: recipientName })}
        </Text>
      </Stack>
    </Sheet>
  );
}
