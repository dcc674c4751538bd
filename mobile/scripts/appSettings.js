/**
 * Selects the settings that are compiled into the app. Everything else in `.env` belongs to the
 * server and must stay out of the binary.
 *
 * @param {object} options
 * @param {'android' | 'ios'} options.platform
 * @param {'debug' | 'release'} options.buildType
 * @param {Record<string, string | undefined>} options.environment The process's variables.
 * @param {Record<string, string | undefined>} options.localValues The values in `.env`.
 * @param {Record<string, string | undefined>} options.exampleValues The values in `.env.example`.
 * @returns {{ API_BASE_URL: string, GOOGLE_MAPS_API_KEY: string }}
 */
function selectAppSettings({ platform, buildType, environment, localValues, exampleValues }) {
  const defaultValues = buildType === 'debug' ? exampleValues : {};
  const values = { ...defaultValues, ...localValues, ...environment };

  const apiBaseUrl = values.API_BASE_URL ?? '';
  if (buildType === 'release' && !apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// API_BASE_URL in .env or the environment; got "${apiBaseUrl}".`,
    );
  }
  return {
    API_BASE_URL: apiBaseUrl,
    GOOGLE_MAPS_API_KEY: values[`GOOGLE_MAPS_API_KEY_${platform.toUpperCase()}`] ?? '',
  };
}

module.exports = { selectAppSettings };
