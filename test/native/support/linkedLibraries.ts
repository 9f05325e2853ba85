import { runExpo } from './expo';
import type { Platform } from './files';

export interface LinkedLibrary {
  name: string;
  /** Its Gradle projects. Empty for iOS. */
  androidFolders: string[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

const ask = <Answer>(command: string, platform: string): Answer =>
  JSON.parse(runExpo('autolinking', [command, '--json', '--platform', platform]));

/** A package that is both a React Native library and an Expo module is listed twice. */
export function linkedLibraries(platform: Platform): LinkedLibrary[] {
  const { dependencies } = ask<ReactNativeConfig>('react-native-config', platform);
  const { modules } = ask<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform);
  return [
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidFolders: platforms.android ? [platforms.android.sourceDir] : [],
    })),
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidFolders: projects.map(project => project.sourceDir),
    })),
  ];
}
