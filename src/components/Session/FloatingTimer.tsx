import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatformServices } from '../../contexts/ServicesContext';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useColors } from '../../contexts/ThemeContext';
import { clockText } from '../../format/clockText';
import { noteText } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useLive, useTimerStatus } from '../../hooks/useLive';
import { useRecords } from '../../hooks/useRecords';
import type { SessionPlan } from '../../model/session';
import { xpGainedBy } from '../../rules/experience/sessionXp';
import { keptAmong } from '../../rules/summary/outing';
import type { WindowSize } from '../../services/FloatingWindow';
import { size, space } from '../../theme';
import { showToast } from '../Feedback/Toasts';
import { Glow } from '../Graphics/Glow';
import { Type } from '../Text/Type';
import { RunningStrip } from './BlockStrip';
import { MiniTimer } from './MiniTimer';
import { GiantFigure, SessionClock } from './SessionClock';
import { stageName, whatComesNext } from './stageText';
import { isInSession, type StatusProps } from './status';
import { mainControl, startControl } from './timerControls';

const OPENING_SIZE = { width: 360, height: 140 };

const clockWidthIn = ({ width, height }: WindowSize): number =>
  Math.min(width - 2 * space.inset - space.gap - size.control, height * 1.45);

function StepsSoFar(): ReactElement {
  const { t } = useTranslation();
  const count = useLive(live => live.steps) ?? 0;
  return (
    <Type variant="caption" testID="session-steps">
      {t('common.stepCount', { count, steps: useFormats().number(count) })}
    </Type>
  );
}

function StageCaption({ status }: StatusProps): ReactElement {
  const formats = useFormats();
  const note = noteText(useLive(live => live.stepsNote));
  const isWalking = isInSession(status) && status.state === 'running';
  return (
    <Type variant="caption">
      {`${stageName(status)} · `}
      {isWalking ? <StepsSoFar /> : whatComesNext(status, formats)}
      {isWalking && note && `, ${note}`}
    </Type>
  );
}

/** What the block won, for as long as its Summary is open, and then the next session's length. */
function AtRest({ plan, width }: { plan: SessionPlan; width: number }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const data = useRecords();
  const sessions = keptAmong(data, useAppState(state => state.data.timer.summary?.sessions) ?? []);
  const xp = number(sumBy(sessions, session => xpGainedBy(data, session)));
  const [figure, caption] =
    sessions.length > 0
      ? [t('common.xpGain', { xp }), t('session.float.done')]
      : [clockText((plan.plannedMin ?? 0) * 60), t('session.float.ready')];
  return (
    <>
      <GiantFigure text={figure} width={width} color="accent" testID="float-figure" />
      <Type variant="caption">{caption}</Type>
    </>
  );
}

/** The timer in a small window over the user's work. It outlasts a block, and can start the next. */
export function FloatingTimer({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { FloatingWindow } = usePlatformServices();
  const [actions, status, colors] = [useActions(), useTimerStatus(), useColors()];
  const lastPlan = useAppState(state => state.data.timer.lastPlan);
  if (!FloatingWindow) return null;

  const control = status ? mainControl(status, actions) : startControl(lastPlan, actions);
  function onRefused(): void {
    showToast('warning', t('session.float.refused'));
    onClose();
  }
  return (
    <FloatingWindow
      openingSize={OPENING_SIZE}
      onMainKey={control.onPress}
      onClose={onClose}
      onRefused={onRefused}
    >
      {frame => (
        <View style={[styles.face, { backgroundColor: colors.background }]}>
          {status && status.stage.kind !== 'round' && (
            <Glow color="breakGlow" x={35} y={30} reach={75} />
          )}
          <MiniTimer control={control}>
            {status ? (
              <>
                <SessionClock status={status} width={clockWidthIn(frame)} />
                <StageCaption status={status} />
              </>
            ) : (
              <AtRest plan={lastPlan} width={clockWidthIn(frame)} />
            )}
          </MiniTimer>
          {status && <RunningStrip status={status} width={frame.width} />}
        </View>
      )}
    </FloatingWindow>
  );
}

const styles = StyleSheet.create({
  face: { height: '100%', justifyContent: 'center', gap: 8, paddingHorizontal: space.inset },
});
