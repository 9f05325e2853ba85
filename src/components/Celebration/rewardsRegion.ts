import { browserOnly } from '../Layout/browserOnly';

/** Makes a browser speak the rewards. A phone is told them, and TalkBack would say them twice. */
export const REWARDS_REGION = browserOnly({ 'aria-live': 'polite' });
