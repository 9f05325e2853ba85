import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizeToFit } from '../../format/figureWidth';
import { totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { StreakFacts } from '../../rules/sharing/cards';
import { tierOf } from '../../rules/streak/tiers';
import { StillFlame } from '../Art/StillFlame';
import { CardDate, CardFrame } from './CardFrame';
import { useCard } from './cardGrid';
import { CardRow, CardText, CardTiles } from './CardParts';
import { streakPeriod } from './cardWords';
import { CardWeek } from './CardWeek';

export function StreakCard(facts: StreakFacts): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { unit, isStory, today } = useCard();
  const { days, week, totals } = facts;
  const tier = tierOf(days);
  const count = formats.number(days);
  const countSize = isStory ? sizeToFit(count, 300, 88) : sizeToFit(count, 190, 76);
  const note = totalsNote(totals);
  return (
    <CardFrame
      glow={{ color: 'warmGlow', ...(isStory ? { x: 180, y: 210 } : { x: 96, y: 116 }) }}
      corner={<CardDate date={today} />}
    >
      <CardRow
        gap={isStory ? 2 : 10}
        style={{ flexDirection: isStory ? 'column' : 'row', justifyContent: 'center' }}
      >
        <StillFlame tier={tier} lit={days > 0} size={(isStory ? 112 : 104) * unit} />
        <View style={isStory && { alignItems: 'center' }}>
          <CardText
            variant="display"
            size={countSize}
            style={{ marginTop: -0.24 * countSize * unit, marginBottom: -0.14 * countSize * unit }}
          >
            {count}
          </CardText>
          <CardText variant="heading" size={isStory ? 22 : 17}>
            {t('share.daysOfFocus', { count: days })}
          </CardText>
        </View>
      </CardRow>
      <CardWeek
        week={week}
        draw={day => <StillFlame tier={tier} lit={day.counted} size={26 * unit} />}
      />
      <CardTiles
        period={streakPeriod(facts, formats)}
        figures={[
          { value: formats.number(totals.steps), label: t('common.steps'), note },
          { value: formats.distance(totals.distanceM, 1), label: formats.distanceUnit, note },
          { value: formats.duration(totals.focusSec), label: t('share.focus') },
        ]}
      />
    </CardFrame>
  );
}
