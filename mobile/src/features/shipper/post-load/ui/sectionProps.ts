import type { FieldName } from '../lib/formValues';
import type { LoadForm } from '../model/useLoadForm';

export interface SectionProps {
  loadForm: LoadForm;
  autoFilledFields: FieldName[];
}
