// Writes the file that react-native-config compiles into the app. Gradle and Xcode run this script.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { selectAppSettings } = require('./appSettings');
const { readRootEnvFile } = require('./readRootEnvFile');

const USAGE = 'Usage: node scripts/writeAppSettings.js android|ios debug|release OUTPUT_PATH';

const [platform, buildType, outputPath] = process.argv.slice(2);
if (
  !['android', 'ios'].includes(platform) ||
  !['debug', 'release'].includes(buildType) ||
  !outputPath
) {
  throw new Error(USAGE);
}

const settings = selectAppSettings({
  platform,
  buildType,
  environment: process.env,
  localValues: readRootEnvFile('.env'),
  exampleValues: readRootEnvFile('.env.example'),
});
const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, lines.join(''));
