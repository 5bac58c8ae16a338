import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { PNG } from 'pngjs';
import { mentions, need, sameMembers, type Checks } from './check';
import { appJson, filesIn, read, ROOT } from './project';
import { elements, readXml, valuesOf } from './xml';

const APP = 'ios/TravelDayTracker';
const CATALOG = `${APP}/Images.xcassets`;
const LOWEST_IOS = '16.4';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

const fontFiles = (): string[] =>
  filesIn('assets/fonts', /\.ttf$/).map(file => basename(file));

function* xcodeProject(): Iterable<string> {
  const text = read(`${APP}.xcodeproj/project.pbxproj`);
  const objects = parseProject(text).objects as Record<string, ProjectObject>;
  for (const id of new Set(text.match(/\b[0-9A-F]{24}\b/g))) {
    yield* need(id in objects, `The project refers to the undefined ${id}`);
  }

  for (const { isa, path, sourceTree, buildSettings } of Object.values(
    objects,
  )) {
    const ours = sourceTree === '<group>' && !path?.includes('Pods-');
    if (isa === 'PBXFileReference' && ours) {
      yield* need(existsSync(join(ROOT, 'ios', path!)), `No file ios/${path}`);
    }
    if (buildSettings) {
      const target = String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET);
      yield* need(
        target === LOWEST_IOS,
        `A configuration is for iOS ${target}`,
      );
    }
  }

  const builtBy = (phase: string): string[] =>
    Object.values(objects)
      .flatMap(({ isa, files }) => (isa === phase ? files! : []))
      .map(id => basename(objects[objects[id].fileRef!].path!));
  const sources = filesIn(APP, /\.(swift|mm?)$/).map(file => basename(file));
  yield* sameMembers('Sources', builtBy('PBXSourcesBuildPhase'), sources);
  yield* sameMembers('Resources', builtBy('PBXResourcesBuildPhase'), [
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    ...fontFiles(),
  ]);
}

function* infoPlist(): Iterable<string> {
  readXml(`${APP}/Info.plist`);
  const info = plist.parse(read(`${APP}/Info.plist`));
  const usages = Object.keys(info).filter(
    key => key.endsWith('UsageDescription') && info[key] !== '',
  );
  yield* sameMembers('Usage strings', usages, [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  yield* sameMembers('Fonts', info.UIAppFonts, fontFiles());
  yield* need(info.CFBundleDisplayName === appJson.displayName, 'Wrong name');
  yield* need(!info.UIFileSharingEnabled, 'The data folder shows in Files');
  yield* need(
    JSON.stringify(info.UIApplicationSceneManifest ?? '').includes(
      'EXExpoAppSceneDelegate',
    ),
    'No scene delegate, so a build with the iOS 27 SDK would not launch',
  );
}

function* privacyManifest(): Iterable<string> {
  const file = `${APP}/PrivacyInfo.xcprivacy`;
  readXml(file);
  const manifest = plist.parse(read(file));
  yield* need(manifest.NSPrivacyTracking === false, 'It declares tracking');
  yield* need(
    manifest.NSPrivacyCollectedDataTypes.length === 0,
    'It declares collected data',
  );
  yield* mentions(file, read(file), [
    'CategoryDiskSpace',
    'CategoryFileTimestamp',
    'CategorySystemBootTime',
    'CategoryUserDefaults',
  ]);
}

function* images(): Iterable<string> {
  for (const contents of filesIn(CATALOG, /set\/Contents\.json$/)) {
    for (const { filename } of JSON.parse(read(contents)).images) {
      const image = join(ROOT, dirname(contents), filename ?? 'unnamed');
      yield* need(existsSync(image), `${contents} lists a missing image`);
    }
  }
  const splash = readXml(`${APP}/LaunchScreen.storyboard`);
  for (const name of valuesOf(elements(splash, 'imageView'), 'image')) {
    const set = join(ROOT, CATALOG, `${name}.imageset`);
    yield* need(existsSync(set), `The splash shows the missing ${name}`);
  }
  const iconFile = join(ROOT, CATALOG, 'AppIcon.appiconset/icon.png');
  const { width, alpha } = PNG.sync.read(readFileSync(iconFile));
  yield* need(width === 1024 && !alpha, 'The icon must be 1024 px, no alpha');
}

function* wiring(): Iterable<string> {
  yield* mentions('ios/Podfile', read('ios/Podfile'), [
    `platform :ios, '${LOWEST_IOS}'`,
    'use_expo_modules!',
    "pod 'AppModules'",
  ]);
  yield* mentions('AppDelegate.swift', read(`${APP}/AppDelegate.swift`), [
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    `reactNativeFactoryModuleName = "${appJson.name}"`,
    'RNBootSplash.initWithStoryboard("LaunchScreen"',
  ]);
}

export const iosChecks: Checks = {
  'iOS Xcode project': xcodeProject,
  'iOS Info.plist': infoPlist,
  'iOS privacy manifest': privacyManifest,
  'iOS icon and splash': images,
  'iOS library set-up': wiring,
};
