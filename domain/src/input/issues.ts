/** Why a value was refused. Schemas use these codes as their messages, and the clients localize them. */
export const INPUT_ISSUES = [
  'invalid',
  'required',
  'name_too_long',
  'address_too_long',
  'message_too_long',
  'pasted_text_too_long',
  'not_a_number',
  'ambiguous_separator',
  'number_not_exact',
  'price_per_unit',
  'not_an_amount',
  'not_whole_yuan',
  'price_too_low',
  'price_too_high',
  'price_required_for_instant_booking',
  'cargo_value_too_low',
  'cargo_value_too_high',
  'withdrawal_too_low',
  'weight_not_positive',
  'weight_too_high',
  'volume_out_of_range',
  'length_out_of_range',
  'phone_too_short',
  'phone_too_long',
  'phone_not_mobile',
  'code_malformed',
  'id_number_length',
  'id_number_birth_date',
  'id_number_check_digit',
  'legal_name_malformed',
  'plate_no_province',
  'plate_has_i_or_o',
  'plate_malformed',
  'card_not_digits',
  'card_too_short',
  'card_too_long',
  'card_check_digit',
  'photo_not_jpeg',
  'photo_too_large',
  'same_place',
  'window_in_past',
  'window_ends_before_start',
  'window_too_far',
  'too_many_pings',
  'too_many_invitations',
] as const;
export type InputIssue = (typeof INPUT_ISSUES)[number];

export type ReadResult<Value> = { ok: true; value: Value } | { ok: false; issue: InputIssue };

export function acceptValue<Value>(value: Value): ReadResult<Value> {
  return { ok: true, value };
}

export function refuseValue(issue: InputIssue): ReadResult<never> {
  return { ok: false, issue };
}

/** Maps a schema message to its code. Valibot's own messages, for a wrong type, are `invalid`. */
export function toInputIssue(message: string): InputIssue {
  return INPUT_ISSUES.find((issue) => issue === message) ?? 'invalid';
}

/** The codes by name, so that a misspelt schema message fails to compile. */
export const ISSUE = Object.fromEntries(INPUT_ISSUES.map((issue) => [issue, issue])) as {
  [Issue in InputIssue]: Issue;
};
