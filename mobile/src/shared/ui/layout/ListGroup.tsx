import type { ReactNode } from 'react';
import { Children } from 'react';
import { createStyles } from '../../theme';
import { Card, Divider, Stack, Text } from '../base';

/** A card of `ListRow`s with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const presentRows = Children.toArray(children);
  return (
    <Stack gap="sm">
      {title ? (
        <Text role="heading" variant="label" tone="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card padding="none" gap="none">
        {Children.map(presentRows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({ title: { paddingHorizontal: spacing.xs } }));
