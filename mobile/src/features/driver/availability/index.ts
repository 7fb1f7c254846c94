export { useAvailabilityControl } from './model/useAvailabilityControl';
export { useDriverPosition } from './model/useDriverPosition';
export { AvailabilityStatus } from './ui/AvailabilityStatus';
export { AvailabilitySwitch } from './ui/AvailabilitySwitch';
