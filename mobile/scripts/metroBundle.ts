import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
}

/** Bundles `index.js` with the options that Gradle and Xcode use for a release build. */
export async function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<ReleaseBundle> {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    // Under Jest NODE_ENV is "test", which would change Babel's output.
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } },
  );
  return { bundlePath, sourceMapPath };
}
