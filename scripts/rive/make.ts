/** Writes assets/animations. Run `npx tsx scripts/rive/make.ts` after a change to the artwork. */
import { writeFileSync } from 'node:fs';
import { animationPath, animations } from './animations';
import { riveFile } from './riveFile';

for (const [name, choreography] of Object.entries(animations)) {
  const bytes = riveFile(choreography);
  writeFileSync(animationPath(name), bytes);
  console.log(`${name}.riv: ${bytes.length} bytes`);
}
