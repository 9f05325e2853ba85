import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { levelTitle } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { photoSource } from '../../hooks/usePhoto';
import { nameLength } from '../../rules/input/displayName';
import { Emblem } from '../Art/Emblem';
import { Tomato } from '../Art/Tomato';
import { layout } from '../Layout/layout';
import { CardGlow, type CardGlowProps } from './CardGlow';
import { useCard } from './cardGrid';
import { CardRow, CardText } from './CardParts';

/** Story apps cover the top and bottom 250 pixels, which is 84 units. */
const STORY_MARGIN = 88;
const ONE_LINE_NAME = 14;

/** The user's name and photo, or else their level. */
function Byline(): ReactElement {
  const { author, level, unit } = useCard();
  const side = 28 * unit;
  const isLong = author !== null && nameLength(author.name) > ONE_LINE_NAME;
  return (
    <CardRow gap={8} style={layout.centre}>
      {author?.photo ? (
        <Image
          source={photoSource(author.photo)}
          fadeDuration={0}
          style={{ width: side, height: side, borderRadius: side / 2 }}
        />
      ) : (
        <Emblem level={level} size={side} />
      )}
      <CardText variant="strong" size={isLong ? 12 : 15} style={layout.shrink}>
        {author?.name ?? levelTitle(level)}
      </CardText>
    </CardRow>
  );
}

export function CardDate({ date }: { date: string }): ReactElement {
  return (
    <CardText variant="caption" size={13}>
      {useFormats().date(date, 'date')}
    </CardText>
  );
}

interface Props {
  glow: CardGlowProps;
  /** What stands opposite the brand. */
  corner: ReactNode;
  /** The card has the level already, so its byline need not. */
  showsLevel?: boolean;
  children: ReactNode;
}

/** What every card has: its glow, the brand, and a byline. */
export function CardFrame({ glow, corner, showsLevel, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit, isStory, author } = useCard();
  const squareMargin = author ? 16 : 24;
  const margins = {
    paddingHorizontal: 24 * unit,
    paddingVertical: (isStory ? STORY_MARGIN : squareMargin) * unit,
  };
  return (
    <>
      <CardGlow {...glow} />
      <View style={[layout.fill, styles.apart, margins]}>
        <CardRow gap={8} style={styles.apart}>
          <CardRow gap={7}>
            <Tomato size={22 * unit} />
            <CardText variant="heading" size={15}>
              {t('common.appName')}
            </CardText>
          </CardRow>
          {corner}
        </CardRow>
        {children}
        {(author || (isStory && !showsLevel)) && <Byline />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
