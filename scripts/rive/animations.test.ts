import { readFileSync } from 'node:fs';
import { animationPath, animations } from './animations';
import { artboardOf } from './artboard';
import { encodeFile } from './format';
import { outlineOf } from './outline';
import { riveFile } from './riveFile';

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
});

test.each(['spark', 'flame', 'blaze', 'bonfire', 'beacon'])('%s loops without a seam', tier => {
  const { loop } = animations[tier];
  expect(bytesAt(loop, loop.seconds)).toEqual(bytesAt(loop, 0));
});

test.each(['M0 0 l5 5Z', 'M0 0 Q1 1 2 2Z', 'M0 0 C1 1 2 2Z'])('refuses the path %s', path => {
  expect(() => outlineOf(path)).toThrow('Cannot read the path segment');
});
