import { flames } from './flames';
import { unlit } from './unlit';

test.each(Object.entries(flames))('an unlit %s has no colour left in it', (_tier, flame) => {
  const colors = JSON.stringify(unlit(flame)).match(/#\w+/g);
  expect(colors.filter(color => !/^#(\w\w)\1\1$/.test(color))).toEqual([]);
});
