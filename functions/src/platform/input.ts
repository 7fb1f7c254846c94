import type { InputIssue } from '@camelbell/domain';
import { RefusalError, toInputIssue } from '@camelbell/domain';
import * as v from 'valibot';

export function createInputRefusal(field: string, issue: InputIssue): RefusalError {
  return new RefusalError({ code: 'invalid_input', field, issue });
}

type InputSchema<Output> = v.GenericSchema<unknown, Output>;

/** Returns the parsed input, or an `invalid_input` refusal that names the first field at fault. */
export function tryParseInput<Output>(
  schema: InputSchema<Output>,
  input: unknown,
): Output | RefusalError {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  return createInputRefusal(v.getDotPath(issue) ?? '', toInputIssue(issue.message));
}

/** @throws the refusal of `tryParseInput`. */
export function parseInput<Output>(schema: InputSchema<Output>, input: unknown): Output {
  const result = tryParseInput(schema, input);
  if (result instanceof RefusalError) throw result;
  return result;
}
