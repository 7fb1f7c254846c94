/** Groups thousands by hand, because Hermes' `Intl.NumberFormat` output varies with the OS. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats whole yuan: `¥2,130` or `-¥2,130`. */
export function formatYuan(amountCny: number): string {
  return `${amountCny < 0 ? '-' : ''}¥${formatInteger(Math.abs(amountCny))}`;
}
