import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/ThemeContext';
import { sessionHours, sessionSteps } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { Foresight } from '../../rules/mending/foresee';
import { countsAsCompleted } from '../../rules/session/plans';
import { radius, space } from '../../theme';
import { Button } from '../Controls/Button';
import { Warning } from '../Feedback/Warning';
import { layout } from '../Layout/layout';
import { Type } from '../Text/Type';
import type { Preview } from './usePreview';

interface Props {
  preview: Preview;
  /** The session's XP as it is stored. */
  xpBefore?: number;
}

function Result({
  session,
  xp,
  goalXp,
  xpBefore = xp,
}: Foresight & Omit<Props, 'preview'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const remarks = [
    goalXp > 0 && t('mending.withGoal', { xp: goalXp }),
    xp !== xpBefore && t('mending.was', { xp: formats.number(xpBefore) }),
  ];
  return (
    <>
      <View style={layout.spread}>
        <Type variant="figure" color="accent" testID="preview-xp">
          {t('common.xpGain', { xp: formats.number(xp) })}
        </Type>
        <Type variant="caption">{compact(remarks).join(' · ')}</Type>
      </View>
      <Type variant="caption">
        {sessionHours(session, formats)} · {sessionSteps(session, formats)}
      </Type>
      {!countsAsCompleted(session) && <Type variant="caption">{t('mending.notCompleted')}</Type>}
    </>
  );
}

/** What the session will earn if it is saved, or why it cannot be. */
export function XpPreview({
  preview: { history, problem, foresight },
  xpBefore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { track, raised } = useColors();

  function content(): ReactElement {
    if (foresight) return <Result {...foresight} xpBefore={xpBefore} />;
    if (problem) return <Warning text={problem} />;
    if (history.status === 'failed') {
      return <Button kind="secondary" label={t('common.tryAgain')} onPress={history.retry} />;
    }
    const wait = history.status === 'loading' ? 'common.loading' : 'mending.incomplete';
    return <Type variant="caption">{t(wait)}</Type>;
  }

  return (
    <View
      aria-live="polite"
      testID="mend-preview"
      style={[styles.box, { backgroundColor: foresight ? track : raised }]}
    >
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 66,
    justifyContent: 'center',
    borderRadius: radius.pill,
    paddingVertical: space.tight,
    paddingHorizontal: 14,
  },
});
