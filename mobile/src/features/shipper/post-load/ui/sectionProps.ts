import type { FieldName, LoadFormValues } from '../lib/formValues';
import type { LoadForm } from '../model/useLoadForm';

export interface SectionProps {
  loadForm: LoadForm;
  autoFilledFields: FieldName[];
}

/** A memoized field takes only its own value, so that typing elsewhere does not render it. */
export interface MemoizedFieldProps<Name extends keyof LoadFormValues> {
  form: LoadForm['form'];
  value: LoadFormValues[Name];
  autoFilled: boolean;
}
