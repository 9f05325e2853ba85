import { clamp, round, sumBy } from 'es-toolkit';
import type { OpenSession } from '../../model/session';
import type { Settings, Units } from '../../model/settings';
import { activeSec } from '../session/clock';
import { LIMITS } from '../../model/limits';
import { METRES_PER, metresOf } from './distance';

/** The steps, not rounded, that the belt's speeds add up to by an active second. */
export function beltStepsAt(
  { isOnDesk, belt, strideCm }: OpenSession,
  sec: number,
): number | undefined {
  if (!isOnDesk) return undefined;
  const metres = sumBy(belt, ({ fromSec, kmh }, index) => {
    const toSec = Math.min(sec, belt[index + 1]?.fromSec ?? sec);
    return (kmh * METRES_PER.km * Math.max(0, toSec - fromSec)) / 3600;
  });
  // Binary fractions must not turn 2,500 steps into 2,499.
  return round(metres / metresOf(1, strideCm), 6);
}

/** Turning the switch on covers the session so far. A new speed applies from now. */
export function followBelt(session: OpenSession, settings: Settings, at: number): OpenSession {
  const [isOnDesk, kmh] = [settings.walkingPadMode && settings.phoneOnDesk, settings.beltKmh];
  if (!isOnDesk || kmh === session.belt.at(-1)?.kmh) {
    return isOnDesk === session.isOnDesk ? session : { ...session, isOnDesk };
  }
  const fromSec = session.belt.length === 0 ? 0 : activeSec(session, at);
  const earlier = session.belt.filter(speed => speed.fromSec < fromSec);
  return { ...session, isOnDesk, belt: [...earlier, { fromSec, kmh }] };
}

/** The speed one tenth up or down, in the units that the user sees. */
export function stepBeltSpeed(kmh: number, units: Units, direction: 1 | -1): number {
  const kmPerUnit = METRES_PER[units] / METRES_PER.km;
  const shown = round(kmh / kmPerUnit, 1) + direction / 10;
  return clamp(round(shown * kmPerUnit, 3), LIMITS.beltKmh.min, LIMITS.beltKmh.max);
}
