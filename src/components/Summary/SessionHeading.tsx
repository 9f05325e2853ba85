import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockText } from '../../format/clockText';
import { sessionHours, sessionOutcome } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import type { Session } from '../../model/session';
import { space } from '../../theme';
import { Glow } from '../Graphics/Glow';
import { Type } from '../Text/Type';
import { Headline } from './Headline';

/** What leads a past session's detail: its XP, its label and its hours. */
export function SessionHeading({ session, xp }: { session: Session; xp: number }): ReactElement {
  const { t } = useTranslation();
  const when = [
    sessionHours(session, useFormats()),
    session.pausedSec > 0 && t('summary.pausedFor', { time: clockText(session.pausedSec) }),
  ];
  return (
    <View style={styles.heading}>
      <Glow color="coolGlow" />
      <Headline outcome={sessionOutcome(session)} xp={xp} size={62} />
      {session.label !== null && (
        <Type variant="heading" testID="session-label" centred>
          {session.label}
        </Type>
      )}
      <Type color="secondary" centred>
        {compact(when).join(', ')}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.gutter } });
