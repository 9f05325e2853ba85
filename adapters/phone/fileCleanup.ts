import { readDir, unlink, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';
import { noop } from 'es-toolkit';

/** Deletes a file or folder. Never rejects: tidying up must not fail the work that it follows. */
export function discard(path: string): Promise<void> {
  return unlink(path).catch(noop);
}

/** Discards the entries that `select` returns. The folder need not exist. */
export async function discardFrom(
  folder: string,
  select: (entries: ReadDirResItemT[]) => ReadDirResItemT[],
): Promise<void> {
  const entries = await readDir(folder).catch(() => []);
  await Promise.all(select(entries).map(entry => discard(entry.path)));
}
