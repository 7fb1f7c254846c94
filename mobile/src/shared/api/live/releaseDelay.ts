import { SECOND_MS } from '@camelbell/domain';

/** Lets the next screen take over a listener without reading its result again. */
export const RELEASE_DELAY_MS = SECOND_MS;
