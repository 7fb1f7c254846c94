import { RefusalError } from '@camelbell/domain';
import * as logger from 'firebase-functions/logger';

/** Turns a failure into `gateway_unavailable`. Only for requests that move no money. */
export async function callGateway<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    logger.warn('Gateway request failed', error);
    throw new RefusalError({ code: 'gateway_unavailable' });
  }
}
