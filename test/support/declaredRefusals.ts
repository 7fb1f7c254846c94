import type { CallName, ErrorCode } from '@camelbell/domain';
import { allCalls, COMMON_ERROR_CODES, RefusalError } from '@camelbell/domain';
import type { Service } from '../../functions/src/service';

async function assertRefusalDeclared<Result>(name: CallName, call: Promise<Result>) {
  try {
    return await call;
  } catch (error) {
    const declaredCodes: ErrorCode[] = [...COMMON_ERROR_CODES, ...allCalls[name].errors];
    if (error instanceof RefusalError && !declaredCodes.includes(error.refusal.code)) {
      throw new Error(`Call ${name} refused with undeclared code=${error.refusal.code}`);
    }
    throw error;
  }
}

/** Makes each call of `service` throw a plain Error for a refusal that its contract omits. */
export function enforceDeclaredRefusals(service: Service): void {
  const { callSignIn, callApp, callSupport } = service;
  service.callSignIn = (name, input) => assertRefusalDeclared(name, callSignIn(name, input));
  service.callApp = (userId, name, input) =>
    assertRefusalDeclared(name, callApp(userId, name, input));
  service.callSupport = (userId, name, input) =>
    assertRefusalDeclared(name, callSupport(userId, name, input));
}
