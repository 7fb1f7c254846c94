import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Stack, Text } from '../base';

export interface Fact {
  label: string;
  /** A fact with a null or empty value is omitted. */
  value: string | null;
  /** Spans both columns. */
  wide?: boolean;
}

export function FactGrid({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  const presentFacts = facts.filter((fact) => fact.value);
  return (
    <View style={styles.grid}>
      {presentFacts.map(({ label, value, wide }) => (
        <Stack key={label} accessible gap="xxs" style={wide ? styles.wideCell : styles.cell}>
          <Text variant="meta" tone="secondary">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </Stack>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: spacing.md },
  wideCell: { width: '100%' },
}));
