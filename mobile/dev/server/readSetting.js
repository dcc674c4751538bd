const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function readEnvFile(fileName) {
  const filePath = path.join(ROOT_DIRECTORY, fileName);
  return fs.existsSync(filePath) ? parseEnv(fs.readFileSync(filePath, 'utf8')) : {};
}

/**
 * Returns a development setting from the environment, then `.env`, then `.env.example`.
 *
 * @param {string} name
 * @returns {string}
 */
function readSetting(name) {
  return process.env[name] || readEnvFile('.env')[name] || readEnvFile('.env.example')[name];
}

module.exports = { readSetting };
