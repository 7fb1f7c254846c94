import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles, useTheme } from '../../theme';
import { Button } from '../base';
import { Dialog } from '../feedback';
import type { FieldProps } from './Field';
import { Field } from './Field';
import type { Option, OptionValue } from './options';
import { PickerField } from './PickerField';
import { useControlStyles } from './useControlStyles';

const PLACEHOLDER_VALUE = '__placeholder__';

export interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends OptionValue>(props: SelectFieldProps<Value>) {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}

function DropdownSelect<Value extends OptionValue>(props: SelectFieldProps<Value>) {
  const controlStyles = useControlStyles();
  return (
    <Field {...props}>
      <View style={[controlStyles.box, props.error ? controlStyles.invalid : null]}>
        <OptionPicker {...props} />
      </View>
    </Field>
  );
}

/** The iOS picker is a tall inline wheel, so a field opens it in a dialog. */
function WheelSelect<Value extends OptionValue>(props: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  const closeDialog = () => setIsOpen(false);
  return (
    <View>
      <PickerField
        {...props}
        value={selectedOption?.label ?? null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={props.label}
          onClose={closeDialog}
          actions={<Button label={t('actions.done')} onPress={closeDialog} />}
        >
          <OptionPicker {...props} />
        </Dialog>
      )}
    </View>
  );
}

function OptionPicker<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const hasSelection = options.some((option) => option.value === value);

  function handleValueChange(itemValue: string) {
    const selectedOption = options.find((option) => String(option.value) === itemValue);
    if (selectedOption) onChange(selectedOption.value);
  }

  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={hasSelection ? String(value) : PLACEHOLDER_VALUE}
      onValueChange={handleValueChange}
      dropdownIconColor={colors.textSecondary}
      style={Platform.OS === 'ios' ? null : styles.dropdown}
      itemStyle={styles.wheelItem}
    >
      {!hasSelection && <Picker.Item label={t('form.choose')} value={PLACEHOLDER_VALUE} />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
}

const useStyles = createStyles(({ colors, sizes, typography }) => ({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    fontSize: typography.input.fontSize,
    color: colors.text,
    backgroundColor: colors.canvas,
  },
  wheelItem: { color: colors.text },
}));
