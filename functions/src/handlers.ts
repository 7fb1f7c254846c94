import { accountHandlers } from './accounts/handlers';
import { loadHandlers } from './loads/handlers';
import { offerHandlers } from './offers/handlers';
import { orderHandlers } from './orders/handlers';
import { paymentHandlers } from './payments/handlers';
import { placeHandlers } from './places/handlers';
import { rewardHandlers } from './rewards/handlers';
import { supportHandlers } from './support/handlers';
import { trackingHandlers } from './tracking/handlers';
import { truckHandlers } from './trucks/handlers';
import { walletHandlers } from './wallet/handlers';

/** One handler for each call of the contract. */
export const handlers = [
  ...accountHandlers,
  ...placeHandlers,
  ...loadHandlers,
  ...offerHandlers,
  ...truckHandlers,
  ...orderHandlers,
  ...paymentHandlers,
  ...walletHandlers,
  ...trackingHandlers,
  ...rewardHandlers,
  ...supportHandlers,
];
