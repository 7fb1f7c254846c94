import { Pressable, ScrollView, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import { joinLabels, Text, UnreadDot } from '../base';
import type { Option, OptionValue } from './options';

interface UnderlinedTabsProps<Value extends OptionValue> {
  options: readonly (Option<Value> & { count?: number | null; dot?: boolean })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlinedTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: UnderlinedTabsProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(({ value: tabValue, label, count, dot }) => {
          const isSelected = tabValue === value;
          const tone = isSelected ? 'brand' : 'secondary';
          return (
            <Pressable
              key={tabValue}
              role="tab"
              aria-selected={isSelected}
              aria-label={joinLabels(
                label,
                count ? String(count) : null,
                dot && t('states.hasNews'),
              )}
              onPress={() => onChange(tabValue)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Text variant="bodyStrong" tone={tone}>
                {label}
              </Text>
              {count ? (
                <Text variant="meta" tone={tone}>
                  {count}
                </Text>
              ) : null}
              {dot && <UnreadDot style={styles.dot} />}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacity, sizes, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brandText },
  pressed: { opacity: opacity.pressed },
  dot: { position: 'absolute', top: spacing.sm, right: spacing.xs },
}));
