import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/shared/format';
import { Chip, ChipRow } from '@/shared/ui';
import { getPriceSteps, isPriceInRange } from '../lib/prices';

interface PriceStepsProps {
  /** Null while the input is invalid, which disables the steps. */
  priceCny: number | null;
  onChange: (priceCny: number) => void;
}

export function PriceSteps({ priceCny, onChange }: PriceStepsProps) {
  const { formatSignedYuan } = useFormat();
  const baseCny = priceCny ?? 0;
  const { smallCny, largeCny } = getPriceSteps(baseCny);
  return (
    <ChipRow>
      {[-largeCny, -smallCny, smallCny, largeCny].map((stepCny, index) => (
        <View key={index} style={styles.step}>
          <Chip
            label={stepCny > 0 ? `+${stepCny}` : String(stepCny)}
            aria-label={formatSignedYuan(stepCny)}
            disabled={priceCny === null || !isPriceInRange(baseCny + stepCny)}
            onPress={() => onChange(baseCny + stepCny)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1 } });
