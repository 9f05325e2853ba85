import { readFileSync } from 'node:fs';
import { flames } from '../../src/art/flames';
import { goldenTomato, RAY_PAIRS } from '../../src/art/goldenTomato';
import { animationPath, animations } from './animations';
import { artboardOf } from './artboard';
import { encodeFile } from './format';
import { outlineOf } from './outline';
import { riveFile } from './riveFile';
import { FULL_TURN } from './timing';

const bytesAt = (clip, time) => encodeFile(artboardOf(clip.poseAt(time), 0));

describe.each(Object.entries(animations))('%s', (name, choreography) => {
  test('is committed as `npx tsx scripts/rive/make.ts` writes it', () => {
    expect(riveFile(choreography).equals(readFileSync(animationPath(name)))).toBe(true);
  });

  test('enters its loop from each opening without a jump', () => {
    for (const opening of Object.values(choreography.openings)) {
      expect(bytesAt(opening, opening.seconds)).toEqual(bytesAt(choreography.loop, 0));
    }
  });

  test('leaves its loop without a jump', () => {
    expect(bytesAt(choreography.closing, 0)).toEqual(bytesAt(choreography.loop, 0));
  });

  test('ends on its still', () => {
    const { closing } = choreography;
    const seen = closing
      .poseAt(closing.seconds)
      .filter(({ opacity, scale }) => opacity !== 0 && scale?.[0] !== 0);
    expect(seen).toMatchObject(flames[name] ?? goldenTomato);
    for (const { role, scale = [1, 1], shift = [0, 0], rotation = 0, warp } of seen) {
      // The rays look the same after each pair's share of a turn.
      const turn = role === 'ray' ? rotation - FULL_TURN / RAY_PAIRS : rotation;
      expect([...scale, ...shift, turn, ...(warp?.([40, 20]) ?? [40, 20])]).toEqual(
        [1, 1, 0, 0, 0, 40, 20].map(value => expect.closeTo(value)),
      );
    }
  });
});

test.each(['spark', 'flame', 'blaze', 'bonfire', 'beacon'])('%s loops without a seam', tier => {
  const { loop } = animations[tier];
  expect(bytesAt(loop, loop.seconds)).toEqual(bytesAt(loop, 0));
});

test.each(['M0 0 l5 5Z', 'M0 0 Q1 1 2 2Z', 'M0 0 C1 1 2 2Z'])('refuses the path %s', path => {
  expect(() => outlineOf(path)).toThrow('Cannot read the path segment');
});
