import { IOSConfig } from 'expo/config-plugins';
import { posix } from 'node:path';
import { root } from './files';

type Section<Entry> = Record<string, Entry>;

interface XcodeObjects {
  PBXBuildFile: Section<{ fileRef: string }>;
  PBXFileReference: Section<{ path: string }>;
  PBXSourcesBuildPhase: Section<{ files: { value: string }[] }>;
  PBXResourcesBuildPhase: Section<{ files: { value: string }[] }>;
}

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
const project = getPbxproj(root);

/** The files of a build phase, from the project's root, less those that CocoaPods adds. */
export function filesInPhase(phase: 'Sources' | 'Resources'): string[] {
  const objects: XcodeObjects = project.hash.project.objects;
  return Object.values(objects[`PBX${phase}BuildPhase`])[0]!
    .files.map(({ value }) => objects.PBXBuildFile[value]!.fileRef)
    .map(reference => unquote(objects.PBXFileReference[reference]!.path))
    .filter(path => !path.startsWith('Pods/'))
    .map(path => posix.join('ios', path));
}

export function buildSettings(buildConfiguration: string): Record<string, string> {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    buildConfiguration,
  })!;
  return Object.fromEntries(
    Object.entries(buildSettings).map(([key, value]) => [key, unquote(String(value))]),
  );
}
