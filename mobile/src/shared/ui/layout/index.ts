export { BottomBar } from './BottomBar';
export { FactGrid, type Fact } from './FactGrid';
export { FullScreenModal } from './FullScreenModal';
export { ListGroup } from './ListGroup';
export { ListRow } from './ListRow';
export { Screen, ScreenBannerContext } from './Screen';
export { Section } from './Section';
export { Sheet } from './Sheet';
export { TopBar } from './TopBar';
