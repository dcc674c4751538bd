import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { captureAll, readSourceFiles, type SourceFile } from './sourceFiles';

/** Unlike Gradle, the `codegen` command ignores `javaPackageName` and uses this package. */
const GENERATED_JAVA_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const GENERATED_IOS_DIRECTORY = 'build/generated/ios/ReactCodegen';

interface CodegenConfig {
  name: string;
  jsSrcsDir: string;
  ios: { modulesProvider: Record<string, string> };
}

/** One spec, such as `NativeSystemClock`, and the directories that hold its code. */
interface ModuleContext {
  specName: string;
  config: CodegenConfig;
  mobileDirectory: string;
  codegenDirectory: string;
}

/** Generates the native interfaces of both platforms. Throws when a spec is invalid. */
export function runCodegen(mobileDirectory: string, codegenDirectory: string): void {
  const cliPath = require.resolve('react-native/cli.js');
  execFileSync(process.execPath, [cliPath, 'codegen', '--outputPath', codegenDirectory], {
    cwd: mobileDirectory,
    encoding: 'utf8',
  });
}

function readGeneratedIosFile({ codegenDirectory }: ModuleContext, filePath: string): string {
  return readFileSync(path.join(codegenDirectory, GENERATED_IOS_DIRECTORY, filePath), 'utf8');
}

/** Returns the text from `start` to the next `end`, or an empty string without `start`. */
function sliceBetween(text: string, start: string, end: string): string {
  return text.split(start)[1]?.split(end)[0] ?? '';
}

/** Returns the selector of each instance method, such as `takeFiles:reject:`. */
function findSelectors(objectiveC: string): string[] {
  return captureAll(objectiveC, /^- \([^)]*\)([^;{]+)/gm).map(
    signature => signature.match(/\w+:(?=\s*\()/g)?.join('') ?? signature.trim(),
  );
}

function findMissingMethods(file: SourceFile, expected: string[], actual: string[]): string[] {
  return expected
    .filter(method => !actual.includes(method))
    .map(method => `${file.path}: method ${method} is not implemented`);
}

function checkKotlinModule(context: ModuleContext): string[] {
  const { specName, mobileDirectory, codegenDirectory } = context;
  const files = readSourceFiles(mobileDirectory, 'android/app/src', /\.kt$/);
  const file = files.find(({ text }) => text.includes(`${specName}Spec(`));
  if (!file) {
    return [`${specName}: no Kotlin class extends ${specName}Spec`];
  }
  if (!files.some(({ text }) => text.includes(`${specName}Spec.NAME`))) {
    return [`${specName}: no React package registers ${specName}Spec.NAME`];
  }
  const javaPath = path.join(codegenDirectory, GENERATED_JAVA_DIRECTORY, `${specName}Spec.java`);
  const expected = captureAll(readFileSync(javaPath, 'utf8'), /abstract [^(\n]+ (\w+)\(/g);
  return findMissingMethods(file, expected, captureAll(file.text, /override fun (\w+)/g));
}

function checkObjectiveCModule(context: ModuleContext): string[] {
  const { specName, config, mobileDirectory } = context;
  const files = readSourceFiles(mobileDirectory, 'ios', /\.mm$/);
  const file = files.find(({ text }) => text.includes(`${specName}SpecJSI`));
  if (!file) {
    return [`${specName}: no Objective-C++ class creates ${specName}SpecJSI`];
  }
  const providerNames = Object.values(config.ios.modulesProvider);
  if (!captureAll(file.text, /@implementation (\w+)/g).some(name => providerNames.includes(name))) {
    return [`${file.path}: its class is not in codegenConfig.ios.modulesProvider`];
  }
  const header = readGeneratedIosFile(context, `${config.name}/${config.name}.h`);
  const protocol = sliceBetween(header, `@protocol ${specName}Spec `, '@end');
  return findMissingMethods(file, findSelectors(protocol), findSelectors(file.text));
}

function checkCxxModule(context: ModuleContext): string[] {
  const { specName, config, mobileDirectory } = context;
  const files = readSourceFiles(mobileDirectory, 'src/native/cpp', /\.cpp$/);
  const file = files.find(({ text }) => text.includes(`${specName}CxxSpec<`));
  if (!file) {
    return [`${specName}: no C++ class extends ${specName}CxxSpec`];
  }
  const header = readGeneratedIosFile(context, `${config.name}JSI.h`);
  const baseClass = sliceBetween(header, `class JSI_EXPORT ${specName}CxxSpec `, 'private:');
  const expected = captureAll(baseClass, /methodMap_\["(\w+)"\]/g);
  return findMissingMethods(file, expected, captureAll(file.text, /(\w+)\(\s*jsi::Runtime/g));
}

/**
 * Checks that each spec's module is registered and has every generated method: in Kotlin and
 * Objective-C++, or in C++ when its name ends in `Cxx`.
 */
export function checkTurboModules(mobileDirectory: string, codegenDirectory: string): string[] {
  const { codegenConfig: config }: { codegenConfig: CodegenConfig } = JSON.parse(
    readFileSync(path.join(mobileDirectory, 'package.json'), 'utf8'),
  );
  return readSourceFiles(mobileDirectory, config.jsSrcsDir, /\/Native\w+\.ts$/).flatMap(spec => {
    const specName = path.basename(spec.path, '.ts');
    const context = { specName, config, mobileDirectory, codegenDirectory };
    return spec.text.includes("Cxx')")
      ? checkCxxModule(context)
      : [...checkKotlinModule(context), ...checkObjectiveCModule(context)];
  });
}
