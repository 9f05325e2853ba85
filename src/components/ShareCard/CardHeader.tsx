import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { photoSource } from '../../hooks/usePhoto';
import { nameLength, tidyName } from '../../rules/input/displayName';
import { Tomato } from '../Art/Tomato';
import { type Author, useCardUnit } from './cardGrid';
import { CardRow, CardText } from './CardParts';
import { HEADER_HEIGHT, LABEL_SIZE } from './cardPlan';

/** This many of the widest letters fit on one line. */
const SHORT_NAME = 11;
const LONG_NAME = 21;

function nameSize(name: string): number {
  if (nameLength(name) <= SHORT_NAME) return 13;
  return nameLength(name) <= LONG_NAME ? 11.5 : 9;
}

/** The brand, opposite the date and the byline. */
export function CardHeader({
  when,
  author,
}: {
  when: string;
  author: Author | null;
}): ReactElement {
  const { t } = useTranslation();
  const unit = useCardUnit();
  const side = 28 * unit;
  return (
    <CardRow gap={6} style={{ height: HEADER_HEIGHT * unit }}>
      <Tomato size={21 * unit} />
      <CardText variant="heading" size={14}>
        {t('common.appName')}
      </CardText>
      <View style={styles.byline}>
        {author && (
          <View style={styles.name}>
            <CardText
              variant="strong"
              size={nameSize(author.name)}
              numberOfLines={2}
              testID="card-name"
              style={styles.right}
            >
              {tidyName(author.name)}
            </CardText>
          </View>
        )}
        {when !== '' && (
          <CardText size={author ? 10 : LABEL_SIZE} testID="card-date">
            {when}
          </CardText>
        )}
      </View>
      {author?.photo ? (
        <Image
          source={photoSource(author.photo)}
          fadeDuration={0}
          style={{ width: side, height: side, borderRadius: side / 2 }}
        />
      ) : null}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, alignItems: 'flex-end' },
  // Stacked accents would climb out of their line.
  name: { alignSelf: 'stretch', overflow: 'hidden' },
  right: { textAlign: 'right' },
});
