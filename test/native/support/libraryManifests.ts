import { existsSync } from 'node:fs';
import StreamZip from 'node-stream-zip';
import { filesUnder, parseXml, readXml } from './files';
import { linkedLibraries } from './linkedLibraries';

async function archiveManifest(file: string): Promise<Document> {
  const archive = new StreamZip.async({ file });
  try {
    return parseXml((await archive.entryData('AndroidManifest.xml')).toString());
  } finally {
    await archive.close();
  }
}

/** The manifests that Gradle merges from node_modules. Those fetched from Maven are not here. */
export async function libraryManifests(): Promise<Document[]> {
  const folders = linkedLibraries('android').flatMap(library => library.androidFolders);
  const sources = folders.map(folder => `${folder}/src/main/AndroidManifest.xml`);
  // bugsnag-android-ndk is a placeholder: it is no archive, and nothing depends on it.
  const archives = folders
    .flatMap(folder => filesUnder(folder, /\/android\/(libs|com)\/.*\.aar$/))
    .filter(file => !file.includes('bugsnag-android-ndk'));
  return [
    ...sources.filter(existsSync).map(readXml),
    ...(await Promise.all(archives.map(archiveManifest))),
  ];
}
