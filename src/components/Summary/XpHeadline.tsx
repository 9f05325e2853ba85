import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizeToFit } from '../../format/figureWidth';
import { sessionOutcome } from '../../format/labels';
import { useCountUp } from '../../hooks/useCountUp';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import { xpGainedBy } from '../../rules/experience/sessionXp';
import type { Session } from '../../model/session';
import { space } from '../../theme';
import { Type } from '../Text/Type';

const LARGEST = 62;

export function XpHeadline({
  session,
  countsUp,
}: {
  session: Session;
  countsUp?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const gained = xpGainedBy(useRecords(), session);
  const shown = useCountUp(countsUp ? 0 : gained, gained);
  const textOf = (xp: number): string => t('common.xpGain', { xp: number(xp) });
  const size = sizeToFit(textOf(gained), useWindowDimensions().width - 3 * space.gutter, LARGEST);
  const figure = { variant: 'figure', size, color: 'accent', centred: true } as const;
  return (
    <View style={styles.headline}>
      <Type variant="label" role="heading" testID="summary-outcome" centred>
        {sessionOutcome(session)}
      </Type>
      {/* A screen reader gets the true figure at once, and never the count on its way there. */}
      <View>
        <Type {...figure} testID="summary-xp" style={shown !== gained && styles.unseen}>
          {textOf(gained)}
        </Type>
        {shown !== gained && (
          <Type {...figure} aria-hidden testID="xp-count-up" style={StyleSheet.absoluteFill}>
            {textOf(shown)}
          </Type>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: space.gap, paddingBottom: 4 },
  unseen: { color: 'transparent' },
});
