// Checks what can be checked of the native projects without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY } from './metroBundle';
import { checkAndroidResources } from './nativeChecks/androidResources';
import { checkAppExtensions } from './nativeChecks/appExtensions';
import { checkDuplicatePackages } from './nativeChecks/duplicatePackages';
import { checkSharedKeys } from './nativeChecks/sharedKeys';
import { checkSourceSyntax, checkXmlSyntax } from './nativeChecks/syntax';
import { checkTurboModules, runCodegen } from './nativeChecks/turboModules';
import { checkXcodeTargets } from './nativeChecks/xcodeTargets';

const codegenDirectory = mkdtempSync(path.join(tmpdir(), 'timepoint-codegen-'));
try {
  runCodegen(MOBILE_DIRECTORY, codegenDirectory);
  const errors = [
    ...checkTurboModules(MOBILE_DIRECTORY, codegenDirectory),
    ...checkSourceSyntax(MOBILE_DIRECTORY),
    ...checkXmlSyntax(MOBILE_DIRECTORY),
    ...checkXcodeTargets(MOBILE_DIRECTORY),
    ...checkAppExtensions(MOBILE_DIRECTORY),
    ...checkSharedKeys(MOBILE_DIRECTORY),
    ...checkAndroidResources(MOBILE_DIRECTORY),
    ...checkDuplicatePackages(path.dirname(MOBILE_DIRECTORY)),
  ];
  errors.forEach(error => console.error(error));
  process.exitCode = errors.length > 0 ? 1 : 0;
} finally {
  rmSync(codegenDirectory, { recursive: true });
}
