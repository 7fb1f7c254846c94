import type { ComponentProps } from 'react';
import type { ChipOptionsProps } from './ChipGroup';
import { ChipGroup, MultiChipGroup } from './ChipGroup';
import { Field } from './Field';
import { useFieldContext } from './formContexts';
import type { OptionValue } from './options';
import type { PickerFieldProps } from './PickerField';
import { PickerField } from './PickerField';
import type { SelectFieldProps } from './SelectField';
import { SelectField } from './SelectField';
import type { SwitchRowProps } from './SwitchRow';
import { SwitchRow } from './SwitchRow';
import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';
import { useFieldError } from './useFieldError';

/** The form supplies these props. An explicit `error`, such as the server's, overrides its issue. */
type BoundProps<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onBlur'>;

interface BoundTextFieldProps extends BoundProps<TextFieldProps> {
  /** Hides the issue until the first blur, for values that are invalid until fully typed. */
  deferError?: boolean;
}

export function BoundTextField({ deferError, ...props }: BoundTextFieldProps) {
  const field = useFieldContext<string>();
  const error = useFieldError(deferError);
  return (
    <TextField
      {...props}
      error={props.error ?? error}
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
    />
  );
}

/** A text field for an amount in whole yuan. */
export function BoundAmountField(props: BoundTextFieldProps) {
  return <BoundTextField prefix="¥" keyboardType="number-pad" {...props} />;
}

export function BoundChipGroup<Value extends OptionValue>(props: ChipOptionsProps<Value>) {
  const field = useFieldContext<Value | null>();
  const error = useFieldError();
  return (
    <ChipGroup<Value>
      {...props}
      error={props.error ?? error}
      value={field.state.value}
      onChange={field.handleChange}
    />
  );
}

export function BoundMultiChipGroup<Value extends OptionValue>(props: ChipOptionsProps<Value>) {
  const field = useFieldContext<Value[]>();
  const error = useFieldError();
  return (
    <MultiChipGroup<Value>
      {...props}
      error={props.error ?? error}
      value={field.state.value}
      onChange={field.handleChange}
    />
  );
}

export function BoundSelectField<Value extends OptionValue>(
  props: BoundProps<SelectFieldProps<Value>>,
) {
  const field = useFieldContext<Value | null>();
  const error = useFieldError();
  return (
    <SelectField<Value>
      {...props}
      error={props.error ?? error}
      value={field.state.value}
      onChange={field.handleChange}
    />
  );
}

export function BoundSwitchRow(props: BoundProps<SwitchRowProps>) {
  const field = useFieldContext<boolean>();
  return <SwitchRow {...props} value={field.state.value} onChange={field.handleChange} />;
}

export function BoundPickerField(props: PickerFieldProps) {
  const error = useFieldError();
  return <PickerField {...props} error={props.error ?? error} />;
}

export function BoundField(props: ComponentProps<typeof Field>) {
  const error = useFieldError();
  return <Field {...props} error={props.error ?? error} />;
}
