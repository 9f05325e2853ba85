/** Rive's binary format, version 7. The numbers come from dev/defs in rive-app/rive-runtime. */

const HEADER = [...Buffer.from('RIVE'), 7, 0, 0, 0];

const TYPE_KEYS = {
  artboard: 1,
  shape: 3,
  cubicVertex: 6,
  path: 16,
  radialGradient: 17,
  solidColor: 18,
  gradientStop: 19,
  fill: 20,
  linearGradient: 22,
  backboard: 23,
  keyedObject: 25,
  keyedProperty: 26,
  keyframe: 30,
  animation: 31,
  stateMachine: 53,
  layer: 57,
  animationState: 61,
  anyState: 62,
  entryState: 63,
  exitState: 64,
  transition: 65,
};

const NAME_KEYS = { componentName: 4, animationName: 55, layerName: 138 };

const INTEGER_KEYS = {
  parent: 5,
  closed: 32,
  object: 51,
  property: 53,
  fps: 56,
  frames: 57,
  frame: 67,
  interpolation: 68,
  animation: 149,
  toState: 151,
  transitionFlags: 152,
  exitTime: 160,
};

const COLOR_KEYS = { solidColor: 37, stopColor: 38 };

/** These are the properties that can be keyed. */
export const FLOAT_KEYS = {
  width: 7,
  height: 8,
  x: 13,
  y: 14,
  rotation: 15,
  scaleX: 16,
  scaleY: 17,
  opacity: 18,
  vertexX: 24,
  vertexY: 25,
  startY: 33,
  endX: 34,
  endY: 35,
  stopPosition: 39,
  startX: 42,
  value: 70,
  inRotation: 84,
  inDistance: 85,
  outRotation: 86,
  outDistance: 87,
};

export type FloatProperty = keyof typeof FLOAT_KEYS;

type Values<Keys, Value> = Partial<Record<keyof Keys, Value>>;

export type RiveObject = { type: keyof typeof TYPE_KEYS } & Values<typeof NAME_KEYS, string> &
  Values<typeof INTEGER_KEYS & typeof COLOR_KEYS & typeof FLOAT_KEYS, number>;

const varuint = (value: number): number[] =>
  value < 0x80 ? [value] : [(value & 0x7f) | 0x80, ...varuint(value >>> 7)];

const text = (value: string): number[] => [
  ...varuint(Buffer.byteLength(value)),
  ...Buffer.from(value),
];

const color = (argb: number): number[] => [0, 8, 16, 24].map(shift => (argb >>> shift) & 0xff);

/** Rounded, and never -0, so that every machine writes the same bytes. */
function float(value: number): number[] {
  const bytes = Buffer.alloc(4);
  bytes.writeFloatLE(Math.round(value * 4096) / 4096 + 0);
  return [...bytes];
}

function properties<Name extends string, Value>(
  keys: Record<Name, number>,
  encode: (value: Value) => number[],
  object: NoInfer<Partial<Record<Name, Value>>>,
): number[] {
  return (Object.keys(keys) as Name[]).flatMap(name => {
    const value = object[name];
    return value === undefined ? [] : [...varuint(keys[name]), ...encode(value)];
  });
}

export function encodeFile(objects: readonly RiveObject[]): Buffer {
  const body = objects.flatMap(object => [
    ...varuint(TYPE_KEYS[object.type]),
    ...properties(NAME_KEYS, text, object),
    ...properties(INTEGER_KEYS, varuint, object),
    ...properties(COLOR_KEYS, color, object),
    ...properties(FLOAT_KEYS, float, object),
    0,
  ]);
  return Buffer.from([...HEADER, ...body]);
}
