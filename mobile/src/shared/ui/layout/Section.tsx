import type { ReactNode } from 'react';
import { createStyles } from '../../theme';
import type { Action } from '../base';
import { Button, Row, Stack, Text } from '../base';

interface SectionProps {
  title: string;
  subtitle?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, subtitle, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack>
      <Row>
        <Stack flex gap="xxs">
          <Text role="heading" variant="section">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {action && (
          <Stack style={styles.action}>
            <Button {...action} variant="ghost" size="small" />
          </Stack>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Cancels the button's padding, so that its label aligns with the content's right edge.
  action: { maxWidth: '50%', marginRight: -spacing.md },
}));
