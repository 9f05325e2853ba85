import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clockText } from '../../format/clockText';
import { useRecords } from '../../hooks/useRecords';
import { goalXpOf } from '../../rules/experience/sessionXp';
import { XP, xpLines } from '../../rules/experience/xp';
import { completionSec } from '../../rules/session/plans';
import type { Session } from '../../model/session';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

interface LineProps {
  line: 'focus' | 'bonus' | 'steps' | 'goal';
  detail?: string;
  xp: number;
}

function XpLine({ line, detail, xp }: LineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={layout.row}>
      <Type variant="strong" style={layout.fill}>
        {t(`summary.lines.${line}`)} <Type variant="caption">{detail}</Type>
      </Type>
      <Type variant="strong" color={xp > 0 ? 'accent' : 'secondary'} testID={`xp-${line}`}>
        +{xp}
      </Type>
    </View>
  );
}

export function XpBreakdown({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { minutes, focus, bonus, steps } = xpLines(session, session.steps);
  const goal = goalXpOf(useRecords(), session);
  const missedBonus = t('summary.bonusFrom', { time: clockText(completionSec(session)) });
  return (
    <Card>
      <XpLine
        line="focus"
        detail={t('summary.perMinute', { minutes, xp: XP.perMinute })}
        xp={focus}
      />
      <XpLine line="bonus" detail={bonus > 0 ? '' : missedBonus} xp={bonus} />
      <XpLine
        line="steps"
        detail={t('summary.perSteps', { steps: XP.sessionStepsPerPoint })}
        xp={steps}
      />
      {goal > 0 && <XpLine line="goal" xp={goal} />}
    </Card>
  );
}
