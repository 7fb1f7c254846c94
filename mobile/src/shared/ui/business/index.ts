export { CountTiles, type CountTile } from './CountTiles';
export { FitLine } from './FitLine';
export { MoneyCard } from './MoneyCard';
export { PartyRow } from './PartyRow';
export { Receipt } from './Receipt';
export { RouteCard } from './RouteCard';
export { RouteHeader } from './RouteHeader';
export { LoadStatusBadge, OrderStatusBadge, VerifyStatusBadge } from './StatusBadges';
export { Timeline, type TimelineStep } from './Timeline';
