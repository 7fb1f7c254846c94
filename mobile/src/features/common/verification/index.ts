export { toTruckValues, truckFormSchema, type TruckValues } from './lib/truckValues';
export { getInterruptedCaptureRoute } from './model/captureRoute';
export { useDiscardPrompt } from './model/useDiscardPrompt';
export { DocumentPhotoField } from './ui/DocumentPhotoField';
export { ReviewSubmitBar } from './ui/ReviewSubmitBar';
export { TruckFields } from './ui/TruckFields';
export { TruckRows } from './ui/TruckRows';
export { VerificationNotice } from './ui/VerificationNotice';
