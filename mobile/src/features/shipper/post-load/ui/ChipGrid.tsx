import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme';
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
  const { spacing } = useTheme();
  const [rowWidth, setRowWidth] = useState(0);
  // Slightly under one column, so that short labels share the width equally and yield to a long one.
  const minWidth = Math.max(0, rowWidth / columnCount - spacing.lg);
  return (
    <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <ChipRow role="radiogroup" aria-label={label}>
        {chips.map((chip) => (
          <View key={chip.label} style={styles.cell}>
            <View style={{ minWidth }}>
              <Chip role="radio" {...chip} />
            </View>
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
