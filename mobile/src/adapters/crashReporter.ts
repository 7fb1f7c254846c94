import Bugsnag from '@bugsnag/expo';
import type { CrashReporter } from '@/shared/device';

const REDACTED_KEYS = [
  /phone|code|token|legal_name|surname|id_number|card|plate|photo|address|position/i,
  /^(lat|lng)$/,
];

/** Starts Bugsnag. Without `apiKey`, errors go to the device log only. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (apiKey === undefined) {
    return { setUserId: () => undefined, reportError: (error) => console.error(error) };
  }
  Bugsnag.start({
    apiKey,
    // Log and request breadcrumbs can hold personal data and tokens.
    enabledBreadcrumbTypes: ['error', 'navigation', 'state'],
    redactedKeys: REDACTED_KEYS,
  });
  return {
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
    reportError: (error) => Bugsnag.notify(error),
  };
}
