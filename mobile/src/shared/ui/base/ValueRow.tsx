import { formatYuan } from '@camelbell/domain';
import { StyleSheet } from 'react-native';
import type { TextTone } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface ValueRowProps {
  label: string;
  /** A number is an amount in yuan. */
  value: string | number;
  hint?: string;
  tone?: TextTone;
  /** For a total. */
  emphasized?: boolean;
  testID?: string;
}

export function ValueRow({ label, value, hint, tone, emphasized, testID }: ValueRowProps) {
  return (
    <Stack gap="none" accessible testID={testID}>
      <Row gap="md" align="baseline" justify="space-between">
        <Text
          variant={emphasized ? 'bodyStrong' : 'body'}
          tone={emphasized ? 'default' : 'onTint'}
          flex
        >
          {label}
        </Text>
        <Text
          variant={emphasized ? 'place' : 'bodyStrong'}
          tone={tone}
          align="right"
          style={styles.value}
        >
          {typeof value === 'number' ? formatYuan(value) : value}
        </Text>
      </Row>
      {hint ? (
        <Text variant="meta" tone="onTint">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '65%' } });
