import type { CardRequest } from '../../rules/sharing/cardRequest';
import type { SessionRef } from '../../model/session';

export type StackRoutes = {
  Tabs: undefined;
  ActiveSession: undefined;
  Summary: undefined;
  SessionDetail: SessionRef;
  Share: CardRequest;
  Settings: undefined;
};

export type TabRoutes = Record<'timer' | 'stats' | 'badges' | 'profile', undefined>;
