import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { FieldProps } from './Field';
import { Field } from './Field';
import type { Option, OptionValue } from './options';

export interface ChipOptionsProps<Value extends OptionValue> extends FieldProps {
  options: readonly (Option<Value> & { disabled?: boolean })[];
  scroll?: boolean;
}

interface ChipGroupProps<Value extends OptionValue> extends ChipOptionsProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  scroll,
  ...fieldProps
}: ChipGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipRow scroll={scroll} role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

interface MultiChipGroupProps<Value extends OptionValue> extends ChipOptionsProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  scroll,
  ...fieldProps
}: MultiChipGroupProps<Value>) {
  function toggleOption(optionValue: Value) {
    const isSelected = value.includes(optionValue);
    onChange(isSelected ? value.filter((item) => item !== optionValue) : [...value, optionValue]);
  }

  return (
    <Field {...fieldProps}>
      <ChipRow scroll={scroll} role="group" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            icon={value.includes(option.value) ? 'checkmark' : 'add'}
            disabled={option.disabled}
            selected={value.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
