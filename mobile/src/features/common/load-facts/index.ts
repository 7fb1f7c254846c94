export { CargoFacts } from './ui/CargoFacts';
export { RouteMap } from './ui/RouteMap';
export { RouteSummary } from './ui/RouteSummary';
