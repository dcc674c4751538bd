import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../metroBundle';
import { checkAndroidResources } from './androidResources';
import { checkAppExtensions } from './appExtensions';
import { checkDuplicatePackages } from './duplicatePackages';
import { checkSharedKeys } from './sharedKeys';
import { listFilePaths } from './sourceFiles';
import { checkSourceSyntax, checkXmlSyntax } from './syntax';
import { checkTurboModules, runCodegen } from './turboModules';
import { checkXcodeTargets } from './xcodeTargets';

const KOTLIN_SOURCES = 'android/app/src/main/java/app/timepoint';
const KOTLIN_MODULES = `${KOTLIN_SOURCES}/modules`;
const XCODE_PROJECT = 'ios/Timepoint.xcodeproj/project.pbxproj';
const TYPESCRIPT_MODELS = ['src/domain/widgetSnapshot.ts', 'src/services/liveActivities.ts'];

/** A copy of the native sources, in which each test introduces one defect. */
let copyDirectory: string;

function writeFile(filePath: string, text: string): void {
  mkdirSync(path.dirname(path.join(copyDirectory, filePath)), { recursive: true });
  writeFileSync(path.join(copyDirectory, filePath), text);
}

function replaceInFile(filePath: string, oldText: string | RegExp, newText: string): void {
  const text = readFileSync(path.join(copyDirectory, filePath), 'utf8');
  writeFile(filePath, text.replace(oldText, newText));
}

beforeEach(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'timepoint-native-'));
  const filePaths = ['android', 'ios', 'src/native', 'assets'].flatMap(subdirectory =>
    listFilePaths(MOBILE_DIRECTORY, subdirectory),
  );
  for (const filePath of [...filePaths, ...TYPESCRIPT_MODELS, 'package.json']) {
    cpSync(path.join(MOBILE_DIRECTORY, filePath), path.join(copyDirectory, filePath));
  }
});

afterEach(() => rmSync(copyDirectory, { recursive: true }));

describe('checkTurboModules', () => {
  let codegenDirectory: string;

  beforeAll(() => {
    codegenDirectory = mkdtempSync(path.join(tmpdir(), 'timepoint-codegen-'));
    runCodegen(MOBILE_DIRECTORY, codegenDirectory);
  });

  afterAll(() => rmSync(codegenDirectory, { recursive: true }));

  test.each([
    [`${KOTLIN_MODULES}/SystemClockModule.kt`, 'fun uses24', 'fun has24', 'uses24HourClock'],
    ['ios/Timepoint/Modules/TPSystemClockModule.mm', ')uses24', ')has24', 'uses24HourClock'],
    ['ios/Timepoint/Modules/TPOpenedFilesModule.mm', ' reject:', ' fail:', 'takeFiles:reject:'],
    ['src/native/cpp/TimeZoneCacheModule.cpp', 'void reset', 'void clear', 'reset'],
  ])('reports a method that is missing from %s', (filePath, oldText, newText, method) => {
    replaceInFile(filePath, oldText, newText);

    expect(checkTurboModules(copyDirectory, codegenDirectory)).toEqual([
      `${filePath}: method ${method} is not implemented`,
    ]);
  });

  test('reports an unregistered Android module', () => {
    replaceInFile(`${KOTLIN_MODULES}/TimepointPackage.kt`, 'NativeSystemClockSpec.NAME', '""');

    expect(checkTurboModules(copyDirectory, codegenDirectory)).toEqual([
      'NativeSystemClock: no React package registers NativeSystemClockSpec.NAME',
    ]);
  });
});

test.each([
  ['android/Broken.kt', 'fun run() { print("a" }'],
  ['ios/Broken.swift', 'func run() { print("a" }'],
])('checkSourceSyntax reports an unclosed call in %s', (filePath, text) => {
  writeFile(filePath, text);

  expect(checkSourceSyntax(copyDirectory)).toContain(`${filePath}:1: syntax error`);
});

test.each([
  ['an unclosed element', '<plist><dict></plist>'],
  ['a value without a key', '<plist><dict><true/></dict></plist>'],
])('checkXmlSyntax reports a property list with %s', (_defect, text) => {
  writeFile('ios/Broken.plist', text);

  expect(checkXmlSyntax(copyDirectory)).toEqual([expect.stringContaining('ios/Broken.plist')]);
});

test.each(['ios/Timepoint/Extra.swift', 'ios/TimepointWidgets/Extra.swift'])(
  'checkXcodeTargets reports %s, which is outside its target',
  filePath => {
    writeFile(filePath, 'import UIKit');

    expect(checkXcodeTargets(copyDirectory)).toEqual([
      `${filePath}: not a member of its Xcode target`,
    ]);
  },
);

test('checkXcodeTargets reports a shared file that only one target compiles', () => {
  replaceInFile(XCODE_PROJECT, /\w+ \/\* WidgetFiles.swift in Sources \*\/,/, '');

  expect(checkXcodeTargets(copyDirectory)).toEqual([
    'ios/Shared/WidgetFiles.swift: not a member of its Xcode target',
  ]);
});

test('checkXcodeTargets reports a deleted member', () => {
  rmSync(path.join(copyDirectory, 'ios/Timepoint/SceneDelegate.swift'));

  expect(checkXcodeTargets(copyDirectory)).toEqual([
    'ios/Timepoint/SceneDelegate.swift: in an Xcode target, but does not exist',
  ]);
});

test.each([
  ['not embedded in the app', /\w+ \/\* Embed Foundation Extensions \*\/,/],
  ['not a dependency of the app', /\w+ \/\* PBXTargetDependency \*\/,/],
])('checkAppExtensions reports an extension that is %s', (defect, removedText) => {
  replaceInFile(XCODE_PROJECT, removedText, '');

  expect(checkAppExtensions(copyDirectory)).toEqual([`TimepointWidgets: ${defect}`]);
});

test.each(['Timepoint', 'TimepointWidgets'])(
  'checkAppExtensions reports another App Group in %s',
  targetName => {
    replaceInFile(`ios/${targetName}/${targetName}.entitlements`, 'group.app', 'group.other');

    expect(checkAppExtensions(copyDirectory)).toEqual([
      `${targetName} (Debug): not entitled to group.app.timepoint`,
      `${targetName} (Release): not entitled to group.app.timepoint`,
    ]);
  },
);

test('checkAppExtensions reports a configuration without entitlements', () => {
  replaceInFile(XCODE_PROJECT, /CODE_SIGN_ENTITLEMENTS = [^;]+;/, '');

  expect(checkAppExtensions(copyDirectory)).toEqual([
    'Timepoint (Debug): not entitled to group.app.timepoint',
  ]);
});

test.each([
  ['ios/Shared/WidgetSnapshot.swift', 'WidgetRow', 'isArrival', 'Swift'],
  ['ios/Shared/DepartureAttributes.swift', 'LiveActivityContent', 'endsAt', 'Swift'],
  [`${KOTLIN_SOURCES}/widget/WidgetSnapshot.kt`, 'WidgetRow', 'isArrival', 'Kotlin'],
  [`${KOTLIN_SOURCES}/countdown/LiveActivityContent.kt`, 'LiveActivityContent', 'endsAt', 'Kotlin'],
])('checkSharedKeys reports a renamed key in %s', (filePath, typeName, key, language) => {
  replaceInFile(filePath, new RegExp(key, 'g'), 'renamed');

  expect(checkSharedKeys(copyDirectory)).toEqual([
    `${typeName}: key ${key} is missing in ${language}`,
    `${typeName}: key renamed of ${language} is not in TypeScript`,
  ]);
});

test('checkSharedKeys reports a snapshot version that only TypeScript has', () => {
  replaceInFile('src/domain/widgetSnapshot.ts', /VERSION = \d+/, 'VERSION = 99');

  expect(checkSharedKeys(copyDirectory)).toEqual([
    'WIDGET_SNAPSHOT_VERSION differs in Swift',
    'WIDGET_SNAPSHOT_VERSION differs in Kotlin',
  ]);
});

test.each([
  ['android/app/src/main/res/layout/extra.xml', '<TextView android:text="@string/absent" />'],
  ['android/app/src/main/java/Extra.kt', 'val ids = listOf(R.string.absent, android.R.id.list)'],
])('checkAndroidResources reports an undefined resource in %s', (filePath, text) => {
  writeFile(filePath, text);

  expect(checkAndroidResources(copyDirectory)).toEqual([
    `${filePath}: resource string/absent is not defined`,
  ]);
});

test('checkDuplicatePackages reports only packages with native code', () => {
  const packages: Record<string, object> = {};
  for (const parent of ['node_modules', 'mobile/node_modules']) {
    writeFile(`${parent}/maps/maps.podspec`, '');
    writeFile(`${parent}/dates/index.js`, '');
    packages[`${parent}/maps`] = {};
    packages[`${parent}/dates`] = {};
  }
  writeFile('package-lock.json', JSON.stringify({ packages }));

  expect(checkDuplicatePackages(copyDirectory)).toEqual([
    'maps is installed more than once: node_modules/maps, mobile/node_modules/maps',
  ]);
});
