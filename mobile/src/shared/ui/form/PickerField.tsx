import { Pressable } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import type { IconName } from '../base';
import { Icon, joinLabels, Stack, Text } from '../base';
import type { FieldProps } from './Field';
import { Field } from './Field';
import { useControlStyles } from './useControlStyles';

export interface PickerFieldProps extends FieldProps {
  /** The chosen value as display text. */
  value: string | null;
  detail?: string;
  placeholder?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
}

/** Looks like a field and opens a picker screen, sheet or dialog. */
export function PickerField({
  value,
  detail,
  placeholder,
  icon,
  trailingIcon = 'chevron-forward',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const text = value || (placeholder ?? t('form.choose'));
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={joinLabels(fieldProps.label, text, detail)}
        onPress={() => onPress()}
        style={({ pressed }) => [
          controlStyles.box,
          fieldProps.error ? controlStyles.invalid : null,
          pressed && controlStyles.pressed,
        ]}
      >
        {icon && <Icon name={icon} size="sm" tone="brand" />}
        <Stack flex gap="none" style={styles.text}>
          <Text variant={value ? 'title' : 'input'} tone={value ? 'default' : 'secondary'}>
            {text}
          </Text>
          {detail ? (
            <Text variant="meta" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </Stack>
        <Icon name={trailingIcon} size="sm" tone="secondary" />
      </Pressable>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({ text: { paddingVertical: spacing.sm } }));
