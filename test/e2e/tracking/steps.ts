import { randomUUID } from 'node:crypto';
import { collections, type Order } from '@camelbell/domain';
import type { Locator, Page } from '@playwright/test';
import type { TruckState } from '../../../dev/app/src/location/truckStateSchema';
import { getButton } from '../bargaining/steps';
import { openOrder, openTrip } from '../escrow/steps';
import { callControl, type Scenario } from '../support';

export async function updateTruck(device: string, patch: Partial<TruckState>): Promise<void> {
  await callControl('updateDeviceState', { device, patch });
}

/** Returns the name of a new device with `state`. */
export async function createDevice(state: Partial<TruckState> = {}): Promise<string> {
  const device = `test-${randomUUID()}`;
  await updateTruck(device, state);
  return device;
}

export async function startSharing(page: Page): Promise<Locator> {
  const card = (await openTrip(page)).getByTestId('sharing-card');
  await getButton(card, 'Start sharing').click();
  return card;
}

export async function openTrackingPanel(page: Page): Promise<Locator> {
  return (await openOrder(page)).getByTestId('tracking-panel');
}

export async function markNextStep(page: Page, label: string): Promise<void> {
  await page.getByTestId('trip-step').getByText(label).click();
  await page.getByTestId('dialog-confirm').click();
}

export function findTracking(scenario: Scenario, order: Order) {
  return scenario.findDocument(collections.tracking, order.id);
}
