import { View } from 'react-native';
import { useIssueText, useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { IconButton, TextField } from '@/shared/ui';
import type { PlaceSearch } from '../model/usePlaceSearch';

interface PlaceSearchFieldProps {
  search: PlaceSearch;
  placeholder: string;
}

/** Goes in the `banner` slot of a `Screen`. */
export function PlaceSearchField({ search, placeholder }: PlaceSearchFieldProps) {
  const { t } = useTranslation(['placeSearch', 'common']);
  const getIssueText = useIssueText();
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon="close-circle"
      tone="secondary"
      label={t('common:actions.clear')}
      onPress={() => search.setText('')}
    />
  );
  return (
    <View style={styles.container}>
      <TextField
        hideLabel
        label={t('label')}
        icon="search"
        placeholder={placeholder}
        value={search.text}
        onChangeText={search.setText}
        error={search.issue && getIssueText(search.issue)}
        accessory={search.text === '' ? null : clearButton}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
}));
