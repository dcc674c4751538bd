import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function hasNativeCode(packageDirectory: string): boolean {
  return (
    existsSync(packageDirectory) &&
    readdirSync(packageDirectory).some(name => name === 'android' || name.endsWith('.podspec'))
  );
}

/**
 * Checks that each package with native code is installed once. With two copies, Metro can bundle
 * the JavaScript of one while the app links the native code of the other.
 */
export function checkDuplicatePackages(repositoryDirectory: string): string[] {
  const lockFile: { packages: Record<string, unknown> } = JSON.parse(
    readFileSync(path.join(repositoryDirectory, 'package-lock.json'), 'utf8'),
  );
  const pathsByName = new Map<string, string[]>();
  for (const packagePath of Object.keys(lockFile.packages)) {
    if (hasNativeCode(path.join(repositoryDirectory, packagePath))) {
      const name = packagePath.replace(/^.*node_modules\//, '');
      pathsByName.set(name, [...(pathsByName.get(name) ?? []), packagePath]);
    }
  }
  return [...pathsByName]
    .filter(([, paths]) => paths.length > 1)
    .map(([name, paths]) => `${name} is installed more than once: ${paths.join(', ')}`);
}
