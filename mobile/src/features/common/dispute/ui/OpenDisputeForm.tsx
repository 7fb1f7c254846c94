import { formatYuan } from '@camelbell/domain';
import type { LoadedOrderProps } from '@/features/common/order';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { BottomBar, Card, Chip, ChipRow, ErrorNotice, Notice, Screen } from '@/shared/ui';
import { useOpenDispute } from '../model/useOpenDispute';

const COMMON_REASONS = {
  shipper: ['damaged', 'missing', 'late', 'surcharge', 'unreachable'],
  driver: ['noCargo', 'differentCargo', 'longWait', 'refused', 'unreachable'],
} as const;

export function OpenDisputeForm({ order, screenProps }: LoadedOrderProps) {
  const { t } = useTranslation('dispute');
  const role = useRole();
  const { form, addPhrase, isOffline, errorMessage } = useOpenDispute(order);
  const phrases = COMMON_REASONS[role].map((reason) => t(`reason.${reason}`));

  const bottomBar = (
    <BottomBar summary={<ErrorNotice message={errorMessage} />}>
      <form.AppForm>
        <form.SubmitButton label={t('open.submit')} disabled={isOffline} />
      </form.AppForm>
    </BottomBar>
  );

  return (
    <Screen {...screenProps} bottomBar={bottomBar} testID="dispute-screen">
      <Card>
        <form.AppField name="text">
          {(field) => (
            <field.TextField
              multiline
              label={t('open.label')}
              placeholder={t('placeholder')}
              hint={t('open.photosNext')}
            />
          )}
        </form.AppField>
        <ChipRow>
          {phrases.map((phrase) => (
            <Chip key={phrase} icon="add" label={phrase} onPress={() => addPhrase(phrase)} />
          ))}
        </ChipRow>
      </Card>
      <Notice
        title={t('open.effectTitle', { amount: formatYuan(order.escrow_cny) })}
        message={t('process')}
      />
    </Screen>
  );
}
