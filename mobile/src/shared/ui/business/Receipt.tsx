import { formatYuan } from '@camelbell/domain';
import type { ReactNode } from 'react';
import type { ValueRowProps } from '../base';
import { Divider, Stack, Text, ValueRow } from '../base';

interface ReceiptProps {
  caption: string;
  /** A number is an amount in yuan. */
  amount: number | string;
  badge?: ReactNode;
  rows: ValueRowProps[];
  total?: ValueRowProps;
}

export function Receipt({ caption, amount, badge, rows, total }: ReceiptProps) {
  return (
    <Stack>
      <Stack gap="xs" padding="xs" align="center">
        <Text variant="meta" tone="secondary" align="center">
          {caption}
        </Text>
        <Text variant="hero" maxFontSizeMultiplier={1.5}>
          {typeof amount === 'number' ? formatYuan(amount) : amount}
        </Text>
        {badge}
      </Stack>
      <Divider dashed />
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {total && (
        <>
          <Divider />
          <ValueRow emphasized tone="brand" {...total} />
        </>
      )}
    </Stack>
  );
}
