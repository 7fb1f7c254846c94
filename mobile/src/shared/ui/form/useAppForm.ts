import { createFormHook } from '@tanstack/react-form';
import {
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

export const { useAppForm, withForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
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
