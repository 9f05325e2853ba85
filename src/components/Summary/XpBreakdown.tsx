import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockText } from '../../format/clockText';
import { useFormats } from '../../hooks/useFormats';
import type { Session } from '../../model/session';
import { XP } from '../../rules/experience/xp';
import { completionSec } from '../../rules/session/plans';
import type { OutingTotals } from '../../rules/summary/outing';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

interface LineProps {
  name: string;
  detail?: string;
  xp: number;
  testID: string;
}

function XpLine({ name, detail, xp, testID }: LineProps): ReactElement {
  return (
    <View accessible style={layout.row}>
      <Type variant="strong" style={layout.fill}>
        {name}{' '}
        <Type inline variant="caption">
          {detail}
        </Type>
      </Type>
      <Type variant="strong" color={xp > 0 ? 'accent' : 'secondary'} testID={testID}>
        +{useFormats().number(xp)}
      </Type>
    </View>
  );
}

/** A break's minutes earn the same, but are not focus. */
function minutesLine(sessions: Session[]): 'focus' | 'walking' | 'mixed' {
  const breaks = sessions.filter(session => session.isBreak).length;
  if (breaks === 0) return 'focus';
  return breaks === sessions.length ? 'walking' : 'mixed';
}

interface Props {
  sessions: Session[];
  totals: OutingTotals;
}

export function XpBreakdown({ sessions, totals: { xp, completed } }: Props): ReactElement {
  const { t } = useTranslation();
  const only = sessions.length === 1 ? sessions[0] : undefined;

  function bonusDetail(): string {
    if (!only) return t('summary.perSession', { sessions: completed, xp: XP.completionBonus });
    return xp.bonus > 0 ? '' : t('summary.bonusFrom', { time: clockText(completionSec(only)) });
  }

  return (
    <Card style={styles.card}>
      <XpLine
        name={t(`summary.lines.${minutesLine(sessions)}`)}
        detail={t('summary.perMinute', { minutes: xp.minutes, xp: XP.perMinute })}
        xp={xp.focus}
        testID="xp-focus"
      />
      <XpLine
        name={t('summary.lines.bonus')}
        detail={bonusDetail()}
        xp={xp.bonus}
        testID="xp-bonus"
      />
      <XpLine
        name={t('summary.lines.steps')}
        detail={t(only ? 'summary.perSteps' : 'summary.perStepsOfEach', {
          steps: XP.sessionStepsPerPoint,
        })}
        xp={xp.steps}
        testID="xp-steps"
      />
      {xp.goal > 0 && <XpLine name={t('summary.lines.goal')} xp={xp.goal} testID="xp-goal" />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 13 } });
