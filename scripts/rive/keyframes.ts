import { maxBy } from 'es-toolkit';
import { FLOAT_KEYS, type FloatProperty, type RiveObject } from './format';
import { FULL_TURN, mix, progress } from './timing';

const LINEAR = 1;

const ANGLES: readonly FloatProperty[] = ['rotation', 'inRotation', 'outRotation'];

/** How far the played motion may stray from the sampled one: lengths, then the other measures. */
const LENGTH_TOLERANCE = 0.1;
const TOLERANCES: Partial<Record<FloatProperty, number>> = {
  scaleX: 0.004,
  scaleY: 0.004,
  rotation: 0.004,
  opacity: 0.01,
  inRotation: 0.012,
  outRotation: 0.012,
};

interface Sample {
  frame: number;
  value: number;
}

/** Keeps an angle that crosses half a turn from spinning the long way round. */
function unwind(samples: readonly Sample[]): Sample[] {
  let previous = samples[0]?.value ?? 0;
  return samples.map(({ frame, value }) => {
    previous = value - Math.round((value - previous) / FULL_TURN) * FULL_TURN;
    return { frame, value: previous };
  });
}

/** Drops the samples that a straight line between their neighbours would pass close to anyway. */
function thin(samples: readonly Sample[], tolerance: number): readonly Sample[] {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return samples;
  const error = ({ frame, value }: Sample): number =>
    Math.abs(value - mix(first.value, last.value, progress(frame, first.frame, last.frame)));
  // Rounded, so that a symmetric curve's tie falls the same way on every machine.
  const worst = maxBy(samples, sample => Math.round(error(sample) * 1e6));
  if (!worst || error(worst) <= tolerance) return [first, last];
  const split = samples.indexOf(worst);
  return [
    ...thin(samples.slice(0, split + 1), tolerance),
    ...thin(samples.slice(split), tolerance).slice(1),
  ];
}

function keyedProperty(property: FloatProperty, samples: readonly Sample[]): RiveObject[] {
  const keys = thin(
    ANGLES.includes(property) ? unwind(samples) : samples,
    TOLERANCES[property] ?? LENGTH_TOLERANCE,
  );
  return [
    { type: 'keyedProperty', property: FLOAT_KEYS[property] },
    ...keys.map((key): RiveObject => ({ type: 'keyframe', interpolation: LINEAR, ...key })),
  ];
}

/** The artboard's components at each frame. */
export type Frames = readonly (readonly RiveObject[])[];

/** For each component, the properties that are not the same in all the frames. */
export function movingProperties([first = [], ...later]: Frames): FloatProperty[][] {
  const properties = Object.keys(FLOAT_KEYS) as FloatProperty[];
  return first.map((component, index) =>
    properties.filter(name => later.some(frame => frame[index]?.[name] !== component[name])),
  );
}

export function keyframesOf(frames: Frames, moving: readonly FloatProperty[][]): RiveObject[] {
  return moving.flatMap((properties, object): RiveObject[] => {
    const keyed = properties.flatMap(name =>
      keyedProperty(
        name,
        frames.map((components, frame) => ({ frame, value: components[object]?.[name] ?? 0 })),
      ),
    );
    return keyed.length > 0 ? [{ type: 'keyedObject', object }, ...keyed] : [];
  });
}
