export { useActiveShipments } from './model/useActiveShipments';
export { LoadCard } from './ui/LoadCard';
