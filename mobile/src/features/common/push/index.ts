export { PushBanner } from './ui/PushBanner';
