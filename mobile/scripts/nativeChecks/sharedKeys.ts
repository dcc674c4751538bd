import { captureAll, readSourceFiles, type SourceFile } from './sourceFiles';

/** Each interface that native code decodes from JSON, and the native types that hold its keys. */
const NATIVE_TYPE_NAMES: Record<string, string[]> = {
  WidgetStopList: ['WidgetStopList', 'WidgetStop'],
  WidgetStopSnapshot: ['WidgetStopSnapshot'],
  WidgetRoute: ['WidgetRoute'],
  WidgetRow: ['WidgetRow'],
  LiveActivityContent: ['LiveActivityContent'],
};

interface Language {
  name: string;
  files: SourceFile[];
  typeKeyword: string;
  keyPattern: RegExp;
  versionPattern: RegExp;
}

function findKeys({ files, typeKeyword, keyPattern }: Language, typeName: string): string[] {
  const bodyPattern = new RegExp(`${typeKeyword} ${typeName}\\b[^{]*\\{(.*?)\\n\\}`, 'gs');
  return files
    .flatMap(file => captureAll(file.text, bodyPattern))
    .flatMap(body => captureAll(body.replace(/\/\*.*?\*\/|\/\/[^\n]*/gs, ''), keyPattern));
}

function findVersion({ files, versionPattern }: Language): string | undefined {
  return files.flatMap(file => captureAll(file.text, versionPattern))[0];
}

function compareLanguages(typeScript: Language, native: Language): string[] {
  const keyErrors = Object.entries(NATIVE_TYPE_NAMES).flatMap(([interfaceName, typeNames]) => {
    const expectedKeys = findKeys(typeScript, interfaceName);
    const actualKeys = typeNames.flatMap(typeName => findKeys(native, typeName));
    const missingKeys = expectedKeys.filter(key => !actualKeys.includes(key));
    const extraKeys = actualKeys.filter(key => !expectedKeys.includes(key));
    return [
      ...missingKeys.map(key => `${interfaceName}: key ${key} is missing in ${native.name}`),
      ...extraKeys.map(
        key => `${interfaceName}: key ${key} of ${native.name} is not in TypeScript`,
      ),
    ];
  });
  return findVersion(native) === findVersion(typeScript)
    ? keyErrors
    : [...keyErrors, `WIDGET_SNAPSHOT_VERSION differs in ${native.name}`];
}

/** Checks that Swift and Kotlin decode the keys and the version that TypeScript writes. */
export function checkSharedKeys(mobileDirectory: string): string[] {
  const typeScript: Language = {
    name: 'TypeScript',
    files: [
      ...readSourceFiles(mobileDirectory, 'src/domain', /\/widgetSnapshot\.ts$/),
      ...readSourceFiles(mobileDirectory, 'src/services', /\/liveActivities\.ts$/),
    ],
    typeKeyword: 'interface',
    // An optional key keeps its "?" and so never matches: native code requires every key.
    keyPattern: /(\w+\??):/g,
    versionPattern: /const WIDGET_SNAPSHOT_VERSION = (\d+)/g,
  };
  const swift: Language = {
    name: 'Swift',
    files: readSourceFiles(mobileDirectory, 'ios', /\.swift$/),
    typeKeyword: 'struct',
    keyPattern: /let (\w+):/g,
    versionPattern: /let widgetSnapshotVersion = (\d+)/g,
  };
  const kotlin: Language = {
    name: 'Kotlin',
    files: readSourceFiles(mobileDirectory, 'android/app/src', /\.kt$/),
    typeKeyword: 'class',
    keyPattern: /json\.get\w+\("(\w+)"\)/g,
    versionPattern: /const val WIDGET_SNAPSHOT_VERSION = (\d+)/g,
  };
  return [swift, kotlin].flatMap(native => compareLanguages(typeScript, native));
}
