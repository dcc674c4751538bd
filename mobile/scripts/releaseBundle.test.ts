import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildReleaseBundle, MOBILE_DIRECTORY, PLATFORMS, type Platform } from './metroBundle';

/** Metro transforms every module when its cache is empty. */
const BUNDLE_TIMEOUT_MS = 600_000;

/** Returns the bundle's modules outside node_modules, as paths relative to `mobile/`. */
async function listBundledAppModules(platform: Platform): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'timepoint-bundle-'));
  try {
    const { sourceMapPath } = await buildReleaseBundle(platform, outputDirectory);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return sources
      .filter(source => path.isAbsolute(source) && !source.includes('node_modules'))
      .map(source => path.relative(MOBILE_DIRECTORY, source).replaceAll(path.sep, '/'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

describe.each(PLATFORMS)('the %s release bundle', platform => {
  let modulePaths: string[];

  beforeAll(async () => {
    modulePaths = await listBundledAppModules(platform);
  }, BUNDLE_TIMEOUT_MS);

  test('contains the app and the native adapters', () => {
    expect(modulePaths).toEqual(
      expect.arrayContaining(['src/App.tsx', 'src/native/createNativeServices.ts']),
    );
  });

  test('contains no module of dev/, test/ or any other directory but src/', () => {
    const pathsOutsideSource = modulePaths.filter(modulePath => !modulePath.startsWith('src/'));

    expect(pathsOutsideSource.sort()).toEqual(['app.json', 'index.js']);
  });
});
