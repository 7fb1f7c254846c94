/** Builds one accessibility label from the parts that are present. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
