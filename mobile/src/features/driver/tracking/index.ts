export { defineTrackingTask } from './model/backgroundTask';
export { useStartSharing } from './model/useStartSharing';
export { SharingCard } from './ui/SharingCard';
export { TrackingService } from './ui/TrackingService';
