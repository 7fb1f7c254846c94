import {
  idNumberSchema,
  legalNameSchema,
  photoSchema,
  type CallInput,
  type Role,
} from '@camelbell/domain';
import * as v from 'valibot';
import { truckFormSchema, type TruckValues } from './truckValues';

interface VerificationValues {
  legal_name: string;
  id_number: string;
  photo: string;
  truck: TruckValues;
}

type Submission = Omit<CallInput<'submitVerification'>, 'request_id'>;

const identityEntries = {
  legal_name: legalNameSchema,
  id_number: idNumberSchema,
  photo: photoSchema,
};

const ignoredTruckSchema = v.pipe(
  v.custom<TruckValues>(() => true),
  v.transform(() => null),
);

export const verificationSchemas: Record<Role, v.GenericSchema<VerificationValues, Submission>> = {
  shipper: v.object({ ...identityEntries, truck: ignoredTruckSchema }),
  driver: v.object({ ...identityEntries, truck: truckFormSchema }),
};
