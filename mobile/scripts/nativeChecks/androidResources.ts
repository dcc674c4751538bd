import { captureAll, listFilePaths, readSourceFiles, type SourceFile } from './sourceFiles';

const SOURCE_DIRECTORY = 'android/app/src';

/** The groups of both patterns are the resource's type and name. */
const RESOURCE_PATH_PATTERN = /\/res\/(?!values)([a-z]+)[^/]*\/(\w+)\./g;
const VALUE_ELEMENT_PATTERN = /<(?:\w+-)?(\w+)\s+name="([\w.]+)"/g;

/** Neither matches a framework resource (`@android:color/…`, `android.R.id.…`). */
const XML_REFERENCE_PATTERN = /[">]@([a-z]+)\/([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.([a-z]+)\.(\w+)/g;

/** Returns `type/name` for each match, with dots as underscores, as in the generated `R` class. */
function findResourceKeys(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) =>
    `${type}/${name}`.replaceAll('.', '_'),
  );
}

function findDefinedKeys(file: SourceFile): string[] {
  return file.path.includes('/res/values')
    ? findResourceKeys(file.text, VALUE_ELEMENT_PATTERN)
    : captureAll(file.text, /"@\+(id\/\w+)"/g);
}

function findReferencedKeys(file: SourceFile): string[] {
  const pattern = file.path.endsWith('.kt') ? KOTLIN_REFERENCE_PATTERN : XML_REFERENCE_PATTERN;
  return findResourceKeys(file.text, pattern);
}

/** Checks that the app defines every resource that its XML and Kotlin files refer to. */
export function checkAndroidResources(mobileDirectory: string): string[] {
  const filePaths = listFilePaths(mobileDirectory, SOURCE_DIRECTORY);
  const files = readSourceFiles(mobileDirectory, SOURCE_DIRECTORY, /\.(xml|kt)$/);
  const definedKeys = new Set([
    ...filePaths.flatMap(filePath => findResourceKeys(filePath, RESOURCE_PATH_PATTERN)),
    ...files.flatMap(findDefinedKeys),
  ]);
  return files.flatMap(file =>
    findReferencedKeys(file)
      .filter(key => !definedKeys.has(key))
      .map(key => `${file.path}: resource ${key} is not defined`),
  );
}
