import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sameMembers, type Checks } from './check';
import { packageJson, ROOT, runTool, type Platform } from './project';

// expo-image imports `expo`, which loads expo-asset and expo-constants at once.
const EXPO_MODULES = [
  'expo',
  'expo-asset',
  'expo-constants',
  'expo-image',
  'expo-modules-core',
];

async function ask<T>(command: string, platform: string): Promise<T> {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(await runTool('expo-modules-autolinking', args));
}

async function expoModules(platform: Platform): Promise<string[]> {
  const { modules } = await ask<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return modules.map(({ packageName }) => packageName);
}

/** The packages whose native code goes in, by the commands that a build runs. */
export async function linkedPackages(platform: Platform): Promise<string[]> {
  const { dependencies } = await ask<{
    dependencies: Record<string, { platforms: Record<string, unknown> }>;
  }>('react-native-config', platform);
  const linked = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  return [...new Set([...linked, ...(await expoModules(platform))])];
}

async function* autolinking(platform: Platform): AsyncIterable<string> {
  const expo = [...EXPO_MODULES];
  if (platform === 'ios') {
    expo.push('expo-modules-jsi');
  }
  const withNativeCode = Object.keys(packageJson.dependencies).filter(name =>
    existsSync(join(ROOT, 'node_modules', name, 'android')),
  );
  yield* sameMembers('Linked', await linkedPackages(platform), [
    ...new Set([...withNativeCode, ...expo]),
  ]);
}

export const autolinkingChecks: Checks = {
  'Android autolinking': () => autolinking('android'),
  'iOS autolinking': () => autolinking('ios'),
};
