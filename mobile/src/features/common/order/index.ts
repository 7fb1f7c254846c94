export { isOrderWaitingFor } from './lib/stage';
export { OrderCard } from './ui/OrderCard';
