export { useActiveShipments, type ActiveShipments } from './model/useActiveShipments';
export { LoadCard } from './ui/LoadCard';
