const { readRootEnvFile } = require('../../scripts/readRootEnvFile');

/**
 * Returns a development setting from the environment, then `.env`, then `.env.example`.
 *
 * @param {string} name
 * @returns {string}
 */
function readSetting(name) {
  return process.env[name] || readRootEnvFile('.env')[name] || readRootEnvFile('.env.example')[name];
}

module.exports = { readSetting };
