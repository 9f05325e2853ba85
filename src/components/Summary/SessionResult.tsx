import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clockText } from '../../format/clockText';
import { noteText } from '../../format/labels';
import { stepsNoteOf } from '../../rules/steps/chooseSteps';
import { useFormats } from '../../hooks/useFormats';
import { isUnderWalkingRate } from '../../rules/steps/rates';
import type { Session } from '../../model/session';
import { useCardStyle } from '../Layout/Card';
import { deferred } from '../Navigation/deferred';
import { FigureRow } from '../Text/Figures';
import { LinkRow } from '../Controls/LinkRow';
import { XpBreakdown } from './XpBreakdown';

const StepsDialog = deferred(async () => (await import('./StepsDialog')).StepsDialog);

/** A finished session's figures and XP lines, with the way to correct its steps. */
export function SessionResult({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const card = useCardStyle();
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  const { steps, stepsOrigin, activeSec } = session;
  const note = noteText(stepsNoteOf(session));
  return (
    <>
      <FigureRow
        figures={[
          { value: clockText(activeSec), label: t('summary.active'), testID: 'summary-duration' },
          {
            value: formats.number(steps),
            label: t('common.steps'),
            note,
            testID: 'summary-steps',
            edit: {
              testID: 'edit-steps',
              accessibilityHint: t('summary.correct.title'),
              onPress: edit,
            },
          },
          {
            value: formats.distance(session.distanceM),
            label: formats.distanceUnit,
            note,
            testID: 'summary-distance',
          },
        ]}
      />
      {stepsOrigin !== 'edited' && isUnderWalkingRate(steps, activeSec) && (
        <LinkRow
          icon="shoe-print"
          tint="gold"
          label={t('summary.correct.offer')}
          detail={t('summary.correct.message')}
          testID="offer-correction"
          onPress={edit}
          style={card}
        />
      )}
      <XpBreakdown session={session} />
      {isEditing && <StepsDialog session={session} onClose={() => setEditing(false)} />}
    </>
  );
}
