/** Stands in for @dr.pogodin/react-native-fs. The other fakes put their files here too. */
import { basename, dirname } from 'node:path/posix';
import { Platform } from 'react-native';
import { codedError } from './codedError';
import { resettable } from './resettable';

const IOS_HOME = '/var/mobile/Containers/Data/Application/7C1E';
const ANDROID_HOME = '/data/user/0/app.ambledoro';

export const [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath] = Platform.select(
  {
    ios: [`${IOS_HOME}/Documents`, `${IOS_HOME}/Library/Caches`, `${IOS_HOME}/tmp/`],
    android: [`${ANDROID_HOME}/files`, `${ANDROID_HOME}/cache`, `${ANDROID_HOME}/cache`],
  },
);
export const ExternalDirectoryPath = '/storage/emulated/0/Android/data/app.ambledoro/files';
export const ExternalCachesDirectoryPath = '/storage/emulated/0/Android/data/app.ambledoro/cache';

const toPath = (uri: string) => uri.replace('file://', '').replace(/\/+/g, '/').replace(/\/$/, '');

export const fakeFileSystem = resettable(() => ({
  files: new Map<string, Buffer>(),
  folders: new Set(
    [DocumentDirectoryPath, CachesDirectoryPath, TemporaryDirectoryPath].map(toPath),
  ),
  modifiedAt: new Map<string, Date>(),
  isFull: false,
}));

const has = (path: string) => fakeFileSystem.files.has(path) || fakeFileSystem.folders.has(path);

function existing(uri: string) {
  const path = toPath(uri);
  if (!has(path)) throw codedError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  return path;
}

function needSpace() {
  if (fakeFileSystem.isFull) throw codedError('RNFS', 'ENOSPC (No space left on device)');
}

function makeFolders(path: string) {
  if (has(path) || path === '/') return;
  fakeFileSystem.folders.add(path);
  fakeFileSystem.modifiedAt.set(path, new Date());
  makeFolders(dirname(path));
}

/** Writes a file as another native module would, and gives its path. */
export function putFile(uri: string, content: string | Buffer) {
  const path = toPath(uri);
  makeFolders(dirname(path));
  fakeFileSystem.files.set(path, Buffer.from(content));
  fakeFileSystem.modifiedAt.set(path, new Date());
  return path;
}

export const exists = async (uri: string) => has(toPath(uri));

export async function mkdir(uri: string) {
  needSpace();
  makeFolders(toPath(uri));
}

export async function writeFile(uri: string, content: string, encoding: BufferEncoding = 'utf8') {
  needSpace();
  existing(dirname(uri));
  putFile(uri, Buffer.from(content, encoding));
}

export async function readFile(uri: string, encoding: BufferEncoding = 'utf8') {
  return fakeFileSystem.files.get(existing(uri)).toString(encoding);
}

export async function stat(uri: string) {
  const path = existing(uri);
  const size = fakeFileSystem.files.get(path)?.length ?? 0;
  return { path, name: basename(path), size, mtime: fakeFileSystem.modifiedAt.get(path) };
}

/** Lists by name, since a real folder does not list by age. */
export async function readDir(uri: string) {
  const folder = existing(uri);
  const paths = [...fakeFileSystem.folders, ...fakeFileSystem.files.keys()].sort();
  return Promise.all(paths.filter(path => dirname(path) === folder).map(stat));
}

export async function unlink(uri: string) {
  const target = existing(uri);
  for (const entries of [fakeFileSystem.files, fakeFileSystem.folders]) {
    for (const path of entries.keys()) {
      if (`${path}/`.startsWith(`${target}/`)) entries.delete(path);
    }
  }
}

export async function moveFile(from: string, to: string) {
  if (Platform.OS === 'ios' && has(toPath(to))) {
    throw codedError('ENSCOCOAERRORDOMAIN516', 'An item with the same name already exists.');
  }
  await writeFile(to, await readFile(from, 'base64'), 'base64');
  await unlink(from);
}
