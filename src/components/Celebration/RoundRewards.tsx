import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppState } from '../../contexts/StoreContext';
import { noteText } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import { rewardsOf } from '../../rules/awards/rewards';
import { xpGainedBy } from '../../rules/experience/sessionXp';
import { stepsNoteOf } from '../../rules/steps/chooseSteps';
import { keptAmong } from '../../rules/summary/outing';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import { RewardShelf } from './RewardShelf';

/** What the block's last round won, and the walking break before it, which had no screen to say so. */
export function RoundRewards(): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  const data = useRecords();
  const sessions = keptAmong(data, useAppState(state => state.data.timer.block?.sessions) ?? []);
  const [round, roundBefore] = sessions.filter(session => !session.isBreak).reverse();
  if (!round) return null;

  const since = sessions.slice(roundBefore ? sessions.indexOf(roundBefore) + 1 : 0);
  const steps = t('common.stepCount', { count: round.steps, steps: number(round.steps) });
  const note = noteText(stepsNoteOf(round));
  return (
    <View style={[layout.column, layout.stack]}>
      <Type variant="title" testID="round-result" centred>
        <Type variant="title" color="accent">
          {t('common.xpGain', { xp: number(xpGainedBy(data, round)) })}
        </Type>
        {round.steps > 0 && ` · ${steps}`}
        {note && (
          <Type inline variant="caption">
            {' '}
            {note}
          </Type>
        )}
      </Type>
      <RewardShelf rewards={rewardsOf(data, since)} />
    </View>
  );
}
