/** Formats an E.164 mainland number as `138 0013 8000`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+86(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3');
}
