import { clamp, round, sumBy } from 'es-toolkit';
import { LIMITS } from '../../model/limits';
import type { Settings, Units } from '../../model/settings';
import type { OpenSession } from '../../model/timer';
import { activeSec } from '../session/clock';
import { type ActiveRange, cutAt, cutByMinute, secondsIn } from './activeTime';
import { METRES_PER, stepsOf } from './distance';
import { estimatedSteps, isUnderWalkingRate } from './rates';
import { sensorReadSec, sensorSteps } from './sensor';

/** The time that the user has to set the real speed, after turning the switch on. */
const SETTING_UP_SEC = 30;

const kmPer = (units: Units): number => METRES_PER[units] / METRES_PER.km;

/** The speed as the user sees it: to a tenth, in their units. */
const shownSpeed = (kmh: number, units: Units): number => round(kmh / kmPer(units), 1);

/** A minute that the sensor has not read to its end is judged by the last 60 seconds that it has. */
function layStill(session: OpenSession, sec: number): boolean {
  const toSec = Math.min((Math.floor(sec / 60) + 1) * 60, sensorReadSec(session));
  const minute = { fromSec: Math.max(0, toSec - 60), toSec };
  const felt = sensorSteps(session, minute);
  return !felt || isUnderWalkingRate(round(felt, 4), secondsIn(minute));
}

/** The belt's steps where the phone lay still, and the sensor's elsewhere. */
export function deskSteps(session: OpenSession, range: ActiveRange): number | undefined {
  const { belt, strideCm } = session;
  if (belt.every(({ kmh }) => kmh === 0)) return undefined;
  const changes = belt.map(speed => speed.fromSec);
  const parts = cutByMinute(range)
    .flatMap(minute => cutAt(minute, changes))
    .map(part => {
      const kmh = belt.filter(speed => speed.fromSec <= part.fromSec).at(-1)?.kmh ?? 0;
      return { ...part, kmh: layStill(session, part.fromSec) ? kmh : 0 };
    });
  if (parts.every(({ kmh }) => kmh === 0)) return undefined;
  return sumBy(parts, part =>
    part.kmh > 0
      ? stepsOf((part.kmh * METRES_PER.km * secondsIn(part)) / 3600, strideCm)
      : (sensorSteps(session, part) ?? estimatedSteps(secondsIn(part))),
  );
}

/** Turning the switch on covers the session so far. After setting up, a change applies from now. */
export function followBelt(session: OpenSession, settings: Settings, at: number): OpenSession {
  const { walkingPadMode, phoneOnDesk, beltKmh, units } = settings;
  const isOn = walkingPadMode && phoneOnDesk && !session.isSeated;
  const kmh = isOn ? shownSpeed(beltKmh, units) * kmPer(units) : 0;
  const lastKmh = session.belt.at(-1)?.kmh;
  if (kmh === lastKmh) return session;

  const sec = activeSec(session, at);
  const beltTurnedOn = lastKmh ? session.beltTurnedOn : { sec, over: session.belt };
  const belt =
    beltTurnedOn && sec - beltTurnedOn.sec <= SETTING_UP_SEC
      ? beltTurnedOn.over.map(speed => ({ ...speed, kmh: speed.kmh || kmh }))
      : [...session.belt.filter(speed => speed.fromSec < sec), { fromSec: sec, kmh }];
  return { ...session, belt, beltTurnedOn };
}

/** The speed one tenth up or down, in the units that the user sees. */
export function stepBeltSpeed(kmh: number, units: Units, direction: 1 | -1): number {
  const shown = shownSpeed(kmh, units) + direction / 10;
  return clamp(round(shown * kmPer(units), 3), LIMITS.beltKmh.min, LIMITS.beltKmh.max);
}
