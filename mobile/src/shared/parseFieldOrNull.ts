import { parseField } from '@camelbell/domain';
import type { GenericSchema } from 'valibot';

/** Returns null while `text` is invalid, for a preview that the field's own error accompanies. */
export function parseFieldOrNull<Value>(
  schema: GenericSchema<string, Value>,
  text: string,
): Value | null {
  const result = parseField(schema, text);
  return result.ok ? result.value : null;
}
