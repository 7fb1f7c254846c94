export { TrackingPanel } from './ui/TrackingPanel';
