import { useFormat } from '@/shared/format';
import { Chip, ChipRow } from '@/shared/ui';
import { StyleSheet, View } from 'react-native';
import { getPriceSteps, isPriceInRange } from '../lib/prices';

interface PriceStepsProps {
  priceCny: number;
  onChange: (priceCny: number) => void;
}

export function PriceSteps({ priceCny, onChange }: PriceStepsProps) {
  const { formatSignedYuan } = useFormat();
  const { smallCny, largeCny } = getPriceSteps(priceCny);
  return (
    <ChipRow>
      {[-largeCny, -smallCny, smallCny, largeCny].map((stepCny, index) => (
        <View key={index} style={styles.step}>
          <Chip
            label={formatSignedYuan(stepCny)}
            disabled={!isPriceInRange(priceCny + stepCny)}
            onPress={() => onChange(priceCny + stepCny)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1 } });
