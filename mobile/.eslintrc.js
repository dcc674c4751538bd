/** The directories of `src` that each directory must not import from. */
const FORBIDDEN_LAYERS = {
  domain: ['services', 'api', 'store', 'tasks', 'theme', 'hooks', 'components', 'screens'],
  services: ['store', 'tasks', 'hooks', 'components', 'screens'],
  api: ['store', 'tasks', 'theme', 'hooks', 'components', 'screens'],
  store: ['tasks', 'theme', 'hooks', 'components', 'screens'],
  tasks: ['hooks', 'components', 'screens'],
  theme: ['tasks', 'components', 'screens'],
  hooks: ['screens'],
  components: ['tasks', 'screens'],
  screens: [],
  navigation: [],
};

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-share',
];

function restrictImports(directories, packages) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          ...packages,
          { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
          {
            name: 'react',
            importNames: ['useEffectEvent'],
            message: 'React 19.2 never updates it in a memo component. Use useLatestCallback.',
          },
        ],
        patterns: [...directories, 'dev', 'test'].flatMap(directory => [
          `./${directory}/**`,
          `../**/${directory}`,
          `../**/${directory}/**`,
        ]),
      },
    ],
  };
}

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/', 'test-results/', '*.gen.ts'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['src/**', 'dev/**', 'bench/**', 'scripts/**'],
      excludedFiles: [...TEST_FILES, '*.js'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/*'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['native'], DEVICE_LIBRARIES),
    },
    {
      files: ['src/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['store', 'tasks', 'hooks', 'components', 'screens'], []),
    },
    ...Object.entries(FORBIDDEN_LAYERS).map(([layer, directories]) => ({
      files: [`src/${layer}/**`],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        [...directories, 'native'],
        layer === 'domain' ? [...DEVICE_LIBRARIES, 'react', 'react-native'] : DEVICE_LIBRARIES,
      ),
    })),
    {
      files: ['test/**', ...TEST_FILES],
      env: { jest: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
