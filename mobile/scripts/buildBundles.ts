// Writes both release bundles, with their Hermes bytecode, to build/android and build/ios.
import { execFileSync } from 'node:child_process';
import { rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildReleaseBundle, MOBILE_DIRECTORY, PLATFORMS } from './metroBundle';

const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileToBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}".`);
  }
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${compilerPath}`),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

async function buildBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    const outputDirectory = path.join(MOBILE_DIRECTORY, 'build', platform);
    const bytecodePath = path.join(outputDirectory, 'index.hbc');
    rmSync(outputDirectory, { recursive: true, force: true });

    const { bundlePath } = await buildReleaseBundle(platform, outputDirectory);
    compileToBytecode(bundlePath, bytecodePath);

    const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
    console.log(`${path.relative(MOBILE_DIRECTORY, bytecodePath)}: ${megabytes} MB`);
  }
}

buildBundles().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
