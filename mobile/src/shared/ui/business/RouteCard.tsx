import type { LoadSummary } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import { Card, Divider, Row, Stack, Text } from '../base';
import { BadgeRow, type BadgeRowProps } from './BadgeRow';
import { RouteHeader } from './RouteHeader';

interface RouteCardProps extends BadgeRowProps {
  load: LoadSummary;
  now: number;
  /** Null shows "Open to quotes". */
  priceCny: number | null;
  priceCaption?: string;
  /** The card waits for the viewer. */
  highlighted?: boolean;
  finished?: boolean;
  onPress?: () => void;
  /** Non-interactive lines inside the pressable area. */
  children?: ReactNode;
  /** Controls, placed outside the pressable area. */
  footer?: ReactNode;
  testID?: string;
}

export const RouteCard = memo(function RouteCard({
  load,
  now,
  badge,
  time,
  priceCny,
  priceCaption,
  highlighted,
  finished,
  onPress,
  children,
  footer,
  testID,
}: RouteCardProps) {
  const { t } = useTranslation();
  const { formatCargoRequirements, formatWindow, formatYuan } = useFormat();
  const styles = useStyles();
  const content = (
    <>
      <BadgeRow badge={badge} time={time} />
      <RouteHeader load={load} finished={finished} />
      <Divider />
      <Row wrap justify="flex-end">
        <Stack gap="xxs" style={styles.facts}>
          <Text variant="label" tone={finished ? 'secondary' : 'default'}>
            {formatWindow(load, now)}
          </Text>
          <View style={styles.cargo}>
            <Text variant="meta" tone={finished ? 'secondary' : 'default'} numberOfLines={1}>
              {load.cargo_name}
            </Text>
            <Text variant="meta" tone="secondary">
              {formatCargoRequirements(load)}
            </Text>
          </View>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text
            variant={priceCny === null ? 'bodyStrong' : 'price'}
            tone={finished ? 'secondary' : 'brand'}
          >
            {priceCny === null ? !finished && t('money.negotiable') : formatYuan(priceCny)}
          </Text>
          {priceCaption ? (
            <Text variant="meta" tone="secondary">
              {priceCaption}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </>
  );
  return (
    <Card
      padding="none"
      gap="none"
      highlighted={highlighted}
      style={finished && styles.finished}
      testID={testID}
    >
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
});

const useStyles = createStyles(({ colors, opacity, spacing }) => ({
  body: { gap: spacing.md, padding: spacing.lg },
  facts: { flexGrow: 1, flexBasis: '50%' },
  cargo: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  finished: { backgroundColor: colors.canvas },
  pressed: { opacity: opacity.pressed },
}));
