const ACCOUNT_LOOKUP_PATH = 'identitytoolkit.googleapis.com/v1/accounts:lookup';

/**
 * At launch Firebase Auth looks up the saved user, and discards that user on any error except a
 * network failure. This reports a server fault of that one request as a network failure, so that an
 * outage signs nobody out. The SDK has no option for it. Call this before `initializeAuth`.
 */
export function keepSessionDuringAuthOutage(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = async (resource, options) => {
    const response = await originalFetch(resource, options);
    const isServerFault = response.status >= 500 || response.status === 429;
    if (isServerFault && typeof resource === 'string' && resource.includes(ACCOUNT_LOOKUP_PATH)) {
      throw new TypeError(`accounts:lookup returned HTTP ${response.status}.`);
    }
    return response;
  };
}
