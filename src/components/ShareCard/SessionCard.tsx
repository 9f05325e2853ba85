import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { clockText } from '../../format/clockText';
import { sizeToFit } from '../../format/figureWidth';
import { noteText, sessionOutcome } from '../../format/labels';
import { stepsNoteOf } from '../../rules/steps/chooseSteps';
import { useFormats } from '../../hooks/useFormats';
import { limitSec } from '../../rules/session/plans';
import type { SessionFacts } from '../../rules/sharing/cards';
import type { Session } from '../../model/session';
import { Emblem } from '../Art/Emblem';
import { Medal } from '../Badges/Medal';
import { layout } from '../Layout/layout';
import { Ring } from '../Graphics/Ring';
import { CardDate, CardFrame } from './CardFrame';
import { useCard } from './cardGrid';
import { CardRow, CardText, CardTiles } from './CardParts';
import { CardStreak } from './CardStreak';

function TimeRing({ session, isCrowded }: { session: Session; isCrowded: boolean }): ReactElement {
  const { t } = useTranslation();
  const { unit, isStory } = useCard();
  const side = (isStory ? 150 : 120) - (isCrowded ? 16 : 0);
  const disc = {
    width: side * unit,
    height: side * unit,
    borderRadius: side * unit,
    backgroundColor: useColors().background,
  };
  const time = clockText(session.activeSec);
  const fraction = session.plannedMin === null ? 1 : session.activeSec / limitSec(session);
  return (
    <View style={[layout.centre, disc]}>
      <Ring diameter={side * unit} thickness={9 * unit} fraction={fraction} />
      <CardText variant="figure" size={sizeToFit(time, side * 0.66)}>
        {time}
      </CardText>
      <CardText variant="label" size={9.5}>
        {t('share.focus')}
      </CardText>
    </View>
  );
}

function Prize({ art, text }: { art: ReactNode; text: string }): ReactElement {
  return (
    <CardRow gap={5}>
      {art}
      <CardText variant="strong" size={12} color="gold">
        {text}
      </CardText>
    </CardRow>
  );
}

function Prizes({ level, badges }: SessionFacts): ReactElement {
  const { t } = useTranslation();
  const side = 24 * useCard().unit;
  const [first] = badges;
  const more = badges.length - 1;
  return (
    <CardRow gap={16} style={layout.centre}>
      {level !== null && (
        <Prize art={<Emblem level={level} size={side} />} text={t('share.levelUp', { level })} />
      )}
      {first && (
        <Prize
          art={<Medal badge={first} size={side} unlocked />}
          text={t(more > 0 ? 'share.badgeAndMore' : 'share.badge', {
            title: t(`badges.titles.${first.id}`),
            more,
          })}
        />
      )}
    </CardRow>
  );
}

export function SessionCard(facts: SessionFacts): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { isStory, author } = useCard();
  const { session } = facts;
  const hasPrizes = facts.level !== null || facts.badges.length > 0;
  const note = noteText(stepsNoteOf(session));
  const xp = t('common.xpGain', { xp: formats.number(facts.xp) });
  const pace = session.activeSec && (session.steps * 60) / session.activeSec;
  return (
    <CardFrame
      glow={{ color: 'coolGlow', ...(isStory ? { x: 180, y: 225 } : { x: 84, y: 124 }) }}
      corner={<CardDate date={session.date} />}
    >
      <CardRow gap={isStory ? 12 : 18} style={{ flexDirection: isStory ? 'column' : 'row' }}>
        <TimeRing session={session} isCrowded={hasPrizes && (isStory || author !== null)} />
        <View style={isStory ? layout.centre : layout.fill}>
          <CardText variant="label" size={10}>
            {sessionOutcome(session)}
          </CardText>
          <CardText variant="display" color="accent" size={isStory ? 48 : sizeToFit(xp, 166, 46)}>
            {xp}
          </CardText>
          <CardStreak days={facts.streakDays} />
        </View>
      </CardRow>
      {hasPrizes && <Prizes {...facts} />}
      <CardTiles
        period={t('share.thisSession')}
        figures={[
          { value: formats.number(session.steps), label: t('common.steps'), note },
          { value: formats.distance(session.distanceM), label: formats.distanceUnit, note },
          { value: formats.number(pace), label: t('session.pace'), note },
        ]}
      />
    </CardFrame>
  );
}
