import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { Session } from '../../model/session';
import { hasFewSteps, type OutingTotals } from '../../rules/summary/outing';
import type { EditFocus } from '../Mending/EditDialog';
import { deferred } from '../Navigation/deferred';
import { FewStepsOffer } from './FewStepsOffer';
import { ForgottenQuestion } from './ForgottenQuestion';
import { OutingFigures } from './OutingFigures';

const EditOneOf = deferred(async () => (await import('../Mending/EditOneOf')).EditOneOf);

interface Props {
  sessions: Session[];
  totals: OutingTotals;
  asksIfForgotten?: boolean;
  /** Comes straight after the figures. */
  children?: ReactNode;
}

/** The figures of a session or a block, with every way in to correcting them. */
export function OutingResult({ sessions, totals, asksIfForgotten, children }: Props): ReactElement {
  const [focus, edit] = useState<EditFocus | null>(null);
  if (!useIsFocused() && focus) edit(null);
  return (
    <>
      <OutingFigures totals={totals} onEdit={() => edit('steps')} />
      {asksIfForgotten && <ForgottenQuestion onEdit={() => edit('minutes')} />}
      {children}
      {sessions.some(hasFewSteps) && <FewStepsOffer onPress={() => edit('steps')} />}
      {focus && <EditOneOf sessions={sessions} focus={focus} onClose={() => edit(null)} />}
    </>
  );
}
