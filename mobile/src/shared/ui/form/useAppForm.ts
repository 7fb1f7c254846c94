import { createFormHook } from '@tanstack/react-form';
import {
  BoundAmountField,
  BoundChipGroup,
  BoundField,
  BoundMultiChipGroup,
  BoundPickerField,
  BoundSelectField,
  BoundSwitchRow,
  BoundTextField,
} from './boundFields';
import { fieldContext, formContext } from './formContexts';
import { SubmitButton } from './SubmitButton';

export const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    AmountField: BoundAmountField,
    ChipGroup: BoundChipGroup,
    Field: BoundField,
    MultiChipGroup: BoundMultiChipGroup,
    PickerField: BoundPickerField,
    SelectField: BoundSelectField,
    SwitchRow: BoundSwitchRow,
    TextField: BoundTextField,
  },
  formComponents: { SubmitButton },
});
