import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formats } from '../../format/formats';
import { noteText } from '../../format/labels';
import { useFormats } from '../../hooks/useFormats';
import { useLive } from '../../hooks/useLive';
import type { LiveFigures } from '../../rules/session/live';
import { METRES_PER } from '../../rules/steps/distance';
import type { Figure } from '../Text/Figures';

const VALUES = {
  steps: (live, formats) => formats.number(live.steps),
  distance: (live, formats) => formats.distance(live.distanceM),
  pace: (live, formats) => formats.number(live.stepsPerMin),
  speed: (live, formats, padKmh) =>
    formats.distance(padKmh === null ? live.metresPerHour : padKmh * METRES_PER.km, 1),
  xp: (live, formats) => formats.number(live.xp),
} satisfies Record<string, (live: LiveFigures, formats: Formats, padKmh: number | null) => string>;

interface Props<Extra> {
  kind: keyof typeof VALUES;
  as: ComponentType<Figure & Extra>;
  extra: Extra;
}

/** One figure of the open session. A tick draws it again only if its text changed. */
export function LiveFigure<Extra>({ kind, as: Shape, extra }: Props<Extra>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const value = useLive((live, { pad }) => VALUES[kind](live, formats, pad.kmh)) ?? '';
  const stepsNote = useLive((live, { pad }) =>
    kind === 'speed' && pad.kmh !== null ? 'fromPad' : live.stepsNote,
  );
  // Looking up texts would otherwise be the larger part of a tick.
  const words = useMemo(() => {
    const labels = {
      steps: t('common.steps'),
      distance: formats.distanceUnit,
      pace: t('session.pace'),
      speed: formats.speedUnit,
      xp: t('common.xp'),
    };
    return { label: labels[kind], note: kind === 'xp' ? '' : noteText(stepsNote) };
  }, [t, formats, kind, stepsNote]);
  return <Shape value={value} {...words} testID={`session-${kind}`} {...extra} />;
}
