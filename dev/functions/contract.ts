/** The runner defines this constant when it bundles the dev entry. */
export interface DevFunctionsConfig {
  fakeDataDirectory: string;
  consoleDirectory: string;
  checkoutOrigin: string;
}

export type MaintenanceRequest =
  { task: 'sweep' } | { task: 'grant_staff_role'; phone: string; name: string };
