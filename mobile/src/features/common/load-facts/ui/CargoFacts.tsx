import type { LoadDetails } from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, FactGrid, Section, type Fact } from '@/shared/ui';

interface CargoFactsProps {
  load: LoadDetails;
  /** Shown after the truck, before the handling tags and notes. */
  extraFacts?: Fact[];
}

export function CargoFacts({ load, extraFacts = [] }: CargoFactsProps) {
  const { t } = useTranslation(['common', 'loadFacts']);
  const { formatTonnes, formatTruckBody, formatVolume } = useFormat();
  const handlingTags = load.handling_tags.map((tag) => t(`handlingTag.${tag}`));

  const facts: Fact[] = [
    { label: t('load.cargo'), value: load.cargo_name },
    { label: t('load.weight'), value: formatTonnes(load.weight_t) },
    {
      label: t('load.volume'),
      value: load.volume_m3 === null ? null : formatVolume(load.volume_m3),
    },
    { label: t('load.truck'), value: formatTruckBody(load.truck_type, load.min_length_m) },
    ...extraFacts,
    { label: t('load.handling'), value: joinFacts(...handlingTags), wide: true },
    { label: t('load.notes'), value: load.notes, wide: true },
  ];

  return (
    <Section title={t('loadFacts:cargoTitle')}>
      <Card>
        <FactGrid facts={facts} />
      </Card>
    </Section>
  );
}
