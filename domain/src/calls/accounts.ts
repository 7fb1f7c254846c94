import * as v from 'valibot';
import {
  amountSchema,
  idNumberSchema,
  idSchema,
  legalNameSchema,
  messageSchema,
  phoneSchema,
  photoSchema,
  plateSchema,
  requireText,
  signInCodeSchema,
  truckLengthSchema,
  truckTypeSchema,
  weightSchema,
} from '../input';
import { LANGUAGES, ROLES } from '../model';
import type { AppCallTable, CallTable } from './define';
import { ACTIVE_DRIVER, ANY_ROLE, defineResult, NO_RESULT, SIGNED_IN } from './define';

/** Each of these is a function of its own and needs no signed-in user. */
export const signInCalls = {
  requestCode: {
    input: v.object({ phone: phoneSchema, language: v.optional(v.picklist(LANGUAGES), 'zh') }),
    result: defineResult<{ resend_after_s: number }>(),
    errors: ['code_resend_too_soon', 'limit_reached', 'sign_in_busy', 'gateway_unavailable'],
  },
  verifyCode: {
    input: v.object({ phone: phoneSchema, code: signInCodeSchema }),
    result: defineResult<{ token: string }>(),
    errors: ['code_wrong', 'code_expired'],
  },
} satisfies CallTable;

export const truckSchema = v.object({
  plate: plateSchema,
  truck_type: truckTypeSchema,
  length_m: truckLengthSchema,
  capacity_t: weightSchema,
});

export const accountCalls = {
  /** Does nothing; every response carries `server_time`. */
  syncClock: { access: SIGNED_IN, input: v.object({}), result: NO_RESULT, errors: [] },
  chooseRole: {
    access: SIGNED_IN,
    input: v.object({ role: v.picklist(ROLES) }),
    result: NO_RESULT,
    errors: ['role_already_chosen'],
  },
  submitVerification: {
    access: ANY_ROLE,
    input: v.object({
      request_id: idSchema,
      legal_name: legalNameSchema,
      id_number: idNumberSchema,
      photo: photoSchema,
      /** Required of a driver; null for a shipper. */
      truck: v.nullable(truckSchema),
    }),
    result: NO_RESULT,
    errors: ['verification_already_submitted'],
  },
  /** `photo` shows the new truck's registration certificate. */
  submitVehicleChange: {
    access: ACTIVE_DRIVER,
    input: v.object({ request_id: idSchema, truck: truckSchema, photo: photoSchema }),
    result: NO_RESULT,
    errors: ['verification_already_submitted'],
  },
  /** `forfeit_cny` is the balance below the withdrawal minimum that the user agreed to give up. */
  deleteAccount: {
    access: SIGNED_IN,
    input: v.object({ forfeit_cny: amountSchema }),
    result: NO_RESULT,
    errors: ['deletion_blocked', 'forfeit_not_confirmed'],
  },
  sendSupportMessage: {
    access: SIGNED_IN,
    input: v.object({ request_id: idSchema, text: requireText(messageSchema) }),
    result: NO_RESULT,
    errors: ['limit_reached'],
  },
} satisfies AppCallTable;
