import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { levelTitle, totalsNote } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { BADGES } from '../../rules/badges/catalog';
import { levelStanding } from '../../rules/experience/levels';
import type { ProgressFacts, WeekDay } from '../../rules/sharing/cards';
import { Emblem } from '../Art/Emblem';
import { ProgressBar } from '../Graphics/ProgressBar';
import { CardFrame } from './CardFrame';
import { useCard } from './cardGrid';
import { CardRow, CardText, CardTiles } from './CardParts';
import { CardStreak } from './CardStreak';
import { CardWeek } from './CardWeek';

const STUB = 4;

function Rank({ totalXp }: { totalXp: number }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { unit, isStory } = useCard();
  const { level, fraction } = levelStanding(totalXp);
  return (
    <CardRow gap={isStory ? 6 : 16} style={isStory ? { flexDirection: 'column' } : undefined}>
      <Emblem level={level} size={(isStory ? 124 : 100) * unit} />
      <View style={[{ gap: 4 * unit }, isStory ? { alignSelf: 'stretch' } : { flex: 1 }]}>
        <CardText variant="label" size={10} centred={isStory}>
          {t('share.levelAndXp', { level, xp: number(totalXp) })}
        </CardText>
        <CardText
          variant="display"
          size={29}
          centred={isStory}
          style={{ lineHeight: 33 * unit, marginBottom: 5 * unit }}
        >
          {levelTitle(level)}
        </CardText>
        <ProgressBar fraction={fraction} height={8 * unit} />
      </View>
    </CardRow>
  );
}

function StepsBar({ day, tallest }: { day: WeekDay; tallest: number }): ReactElement {
  const colors = useColors();
  const { unit, isStory, author, today } = useCard();
  const room = (isStory ? 84 : 60) - (author ? 14 : 0);
  const walked = day.date === today ? colors.accent : colors.accentDeep;
  const bar = {
    height: Math.max(STUB, (room * day.steps) / tallest) * unit,
    borderRadius: 7 * unit,
    backgroundColor: day.steps > 0 ? walked : colors.border,
    opacity: day.date === today || day.steps === 0 ? 1 : 0.65,
  };
  return (
    <View style={{ height: room * unit, alignSelf: 'stretch', justifyContent: 'flex-end' }}>
      <View style={bar} />
    </View>
  );
}

export function ProgressCard(facts: ProgressFacts): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { isStory } = useCard();
  const { week, weekTotals } = facts;
  const tallest = Math.max(1, ...week.map(day => day.steps));
  const note = totalsNote(weekTotals);
  return (
    <CardFrame
      glow={{ color: 'coolGlow', ...(isStory ? { x: 180, y: 200 } : { x: 74, y: 110 }) }}
      corner={<CardStreak days={facts.streakDays} />}
      showsLevel
    >
      <Rank totalXp={facts.totalXp} />
      <CardWeek week={week} draw={day => <StepsBar day={day} tallest={tallest} />} />
      <CardTiles
        figures={[
          {
            value: formats.number(weekTotals.steps),
            label: t('share.inSevenDays', { what: t('common.steps') }),
            note,
          },
          {
            value: formats.distance(weekTotals.distanceM, 1),
            label: t('share.inSevenDays', { what: formats.distanceUnit }),
            note,
          },
          {
            value: `${facts.badgesUnlocked} / ${BADGES.length}`,
            label: t('common.tabs.badges'),
            note: t('share.allTime'),
          },
        ]}
      />
    </CardFrame>
  );
}
