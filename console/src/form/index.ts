export { Form } from './Form';
export { ReasonForm, reasonSchema } from './ReasonForm';
export { useActionForm } from './useActionForm';
