import { formatYuan } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Notice } from '@/shared/ui';
import { convertPricePerTonne } from '../lib/estimates';
import type { LoadFormValues } from '../lib/formValues';

interface UnitPriceNoticeProps {
  values: LoadFormValues;
  pricePerTonneCny: number;
  onSelect: (priceCny: number) => void;
}

/** Shows how a pasted price per tonne became the total, and offers it again for a new weight. */
export function UnitPriceNotice({ values, pricePerTonneCny, onSelect }: UnitPriceNoticeProps) {
  const { t } = useTranslation('postLoad');
  const { formatTonnes } = useFormat();
  const conversion = convertPricePerTonne(values, pricePerTonneCny);
  if (conversion === null) return null;

  const total = formatYuan(conversion.totalCny);
  const message = t('price.perTonne', {
    rate: String(pricePerTonneCny),
    weight: formatTonnes(conversion.weightT),
    total,
  });
  if (conversion.isApplied) return <Notice tone="brand" icon="calculator" message={message} />;
  const action = {
    label: t('price.useTotal', { total }),
    onPress: () => onSelect(conversion.totalCny),
  };
  return <Notice tone="warning" icon="calculator" message={message} action={action} />;
}
