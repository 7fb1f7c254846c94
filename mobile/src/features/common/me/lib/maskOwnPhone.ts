/** Formats an E.164 mainland number as `138 **** 8000`. */
export function maskOwnPhone(phone: string): string {
  return phone.replace(/^\+86(\d{3})\d{4}(\d{4})$/, '$1 **** $2');
}
