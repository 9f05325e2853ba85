import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import type { FocusShare } from '../../rules/stats/focusShares';
import { space } from '../../theme';
import { Chip } from '../Controls/Chip';
import { ProgressBar } from '../Graphics/ProgressBar';
import { Card } from '../Layout/Card';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';

const ROWS = { atFirst: 6, perTap: 30 };

export function FocusByLabel({ shares }: { shares: FocusShare[] }): ReactElement {
  const { t } = useTranslation();
  const { duration, number } = useFormats();
  const [shownCount, setShownCount] = useState(ROWS.atFirst);
  const totalSec = sumBy(shares, share => share.focusSec);
  const more = Math.min(ROWS.perTap, shares.length - shownCount);
  return (
    <Card testID="stats-labels" style={styles.card}>
      <Type variant="label" role="heading">
        {t('stats.labels.title')}
      </Type>
      {shares.slice(0, shownCount).map(({ label, focusSec }, index) => (
        <View key={index} accessible testID="label-focus" style={styles.share}>
          <View style={layout.spread}>
            <Type
              variant="strong"
              color={label === null ? 'secondary' : 'text'}
              style={layout.shrink}
            >
              {label ?? t('stats.labels.none')}
            </Type>
            <Type color="secondary" style={styles.time}>
              {duration(focusSec)}
            </Type>
          </View>
          <ProgressBar
            fraction={focusSec / totalSec}
            tone={label === null ? 'muted' : 'accent'}
            height={5}
          />
        </View>
      ))}
      {more > 0 && (
        <Chip
          icon="chevron-down"
          label={t('stats.labels.more', { more: number(more) })}
          testID="labels-more"
          style={styles.more}
          onPress={() => setShownCount(shownCount + more)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight },
  share: { gap: 3 },
  time: { marginLeft: 'auto' },
  more: { alignSelf: 'center', marginBottom: -8 },
});
