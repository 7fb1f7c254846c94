import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/shared/ui';

export interface GridChip {
  label: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ChipGridProps {
  label: string;
  columnCount: number;
  chips: GridChip[];
}

/** Single-choice chips that fill their rows. A long label widens its chip, and the row wraps. */
export function ChipGrid({ label, columnCount, chips }: ChipGridProps) {
  const minWidth = `${100 / (columnCount + 1)}%` as const;
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {chips.map((chip) => (
        <View key={chip.label} style={[styles.cell, { minWidth }]}>
          <Chip role="radio" {...chip} />
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
