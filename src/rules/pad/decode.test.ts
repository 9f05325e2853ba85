import fc from 'fast-check';
import captures from '../../../test/fixtures/padFrames.json';
import { decodeFrame } from './decode';

fc.configureGlobal({ seed: 14, numRuns: 2000 });

const bytesOf = hex => [...Buffer.from(hex, 'hex')];
const byte = fc.nat(255);
const captured = protocol =>
  fc.constantFrom(
    ...captures
      .filter(each => each.protocol === protocol)
      .map(each => bytesOf(each.hex))
      .filter(bytes => decodeFrame(protocol, bytes)),
  );

test.each(captures)('$device: $hex', ({ protocol, hex, kmh, metres, steps, seconds }) => {
  const figures = { kmh, metres, steps, seconds };
  const isStatus = Object.values(figures).some(value => value !== undefined);
  expect(decodeFrame(protocol, bytesOf(hex))).toEqual(isStatus ? figures : null);
});

test('every FTMS field is stepped over by its own length', () => {
  const skipped = size => 'ee'.repeat(size);
  const hex = `fe3f2c01${skipped(2)}720600${skipped(17)}dc05${skipped(6)}be0aff`;
  expect(decodeFrame('ftms', bytesOf(hex))).toEqual({
    kmh: 3,
    metres: 1650,
    seconds: 1500,
    steps: 2750,
  });
});

test.each(['ftms', 'kingsmith'])('random bytes give %s figures or nothing', protocol => {
  fc.assert(
    fc.property(fc.array(byte, { maxLength: 60, size: 'max' }), bytes => {
      const { kmh = 0, ...counters } = decodeFrame(protocol, bytes) ?? {};
      return kmh >= 0 && Object.values(counters).every(each => Number.isInteger(each) && each >= 0);
    }),
  );
});

test('a WalkingPad frame with any byte changed is ignored', () => {
  const change = fc.integer({ min: 1, max: 255 });
  fc.assert(
    fc.property(captured('kingsmith'), fc.nat(19), change, (bytes, place, mask) => {
      const damaged = bytes.map((each, index) => (index === place ? each ^ mask : each));
      return decodeFrame('kingsmith', damaged) === null;
    }),
  );
});

test('a WalkingPad frame that is cut or overlong is ignored', () => {
  const tail = fc.array(byte, { minLength: 1 });
  fc.assert(
    fc.property(captured('kingsmith'), fc.nat(19), tail, (bytes, length, extra) =>
      [bytes.slice(0, length), [...bytes, ...extra]].every(each => !decodeFrame('kingsmith', each)),
    ),
  );
});

test('a cut FTMS frame gives only true figures, and a tail changes none', () => {
  fc.assert(
    fc.property(captured('ftms'), fc.nat(20), fc.array(byte), (bytes, length, extra) => {
      const whole = decodeFrame('ftms', bytes);
      expect(whole).toMatchObject(decodeFrame('ftms', bytes.slice(0, length)) ?? {});
      expect(decodeFrame('ftms', [...bytes, ...extra])).toMatchObject(whole);
    }),
  );
});
