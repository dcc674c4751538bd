const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/**
 * Returns the values of a dotenv file in the repository's root, or none if the file is missing.
 *
 * @param {string} fileName
 * @returns {Record<string, string | undefined>}
 */
function readRootEnvFile(fileName) {
  const filePath = path.join(__dirname, '../..', fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

module.exports = { readRootEnvFile };
