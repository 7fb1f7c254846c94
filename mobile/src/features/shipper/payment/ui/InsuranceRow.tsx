import { formatYuan, type Order } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { IconButton, Notice, Row, Stack, SwitchRow } from '@/shared/ui';
import type { Insurance } from '../model/useInsurance';

interface InsuranceRowProps {
  order: Order;
  insurance: Insurance;
  disabled: boolean;
}

export function InsuranceRow({ order, insurance, disabled }: InsuranceRowProps) {
  const { t } = useTranslation(['payment', 'order']);
  const cargoValueCny = order.cargo_value_cny;
  const isInsured = cargoValueCny !== null;

  return (
    <>
      <Row>
        <Stack flex>
          <SwitchRow
            label={t('order:policy.title')}
            hint={
              isInsured
                ? t('order:policy.value', { amount: formatYuan(cargoValueCny) })
                : t('insurance.none')
            }
            value={isInsured}
            disabled={disabled}
            onChange={insurance.setInsured}
          />
        </Stack>
        {isInsured && (
          <IconButton
            icon="create-outline"
            tone="brand"
            label={t('insurance.change')}
            disabled={disabled}
            onPress={insurance.startEditing}
          />
        )}
      </Row>
      {!insurance.isEditing && insurance.errorMessage !== null && (
        <Notice tone="danger" message={insurance.errorMessage} />
      )}
    </>
  );
}
