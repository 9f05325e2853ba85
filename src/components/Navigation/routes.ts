import type { CardKind } from '../../rules/sharing/cards';
import type { SessionRef } from '../../model/session';

export type StackRoutes = {
  Tabs: undefined;
  ActiveSession: undefined;
  Summary: undefined;
  SessionDetail: SessionRef;
  Share: { card: CardKind; session?: SessionRef };
  Settings: undefined;
};

export type TabRoutes = Record<'timer' | 'stats' | 'badges' | 'profile', undefined>;
