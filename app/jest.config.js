const { existsSync } = require('node:fs');

// The test server finds PostgreSQL through the same .env as `npm run dev`.
if (existsSync('../.env')) process.loadEnvFile('../.env');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@exodus',
  '@formatjs',
  '@gorhom',
  '@noble',
  '@scure',
  'country-to-currency',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
  'htmlparser2',
  'lucide-react-native',
  'standard-navigation',
];

/** These need the preset's Babel, for Flow, the inlined platform or worklets. SWC is far faster. */
const BABEL_PATHS = [
  '@?react-native/',
  '@?expo',
  '@gorhom/bottom-sheet/',
  'react-native-gesture-handler/.*ReanimatedSwipeable',
];

function buildSwcTransform(extensionPattern, parser) {
  const pattern = `^(?!.*/node_modules/(${BABEL_PATHS.join('|')})).+\\.${extensionPattern}$`;
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
  };
  return { [pattern]: ['@swc/jest', { jsc: { parser, transform } }] };
}

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    clearMocks: true,
    setupFiles: [
      '<rootDir>/tests/support/matchHermesGlobals.ts',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/mockNativeModules.ts'],
    transform: {
      ...buildSwcTransform('ts', { syntax: 'typescript' }),
      ...buildSwcTransform('tsx', { syntax: 'typescript', tsx: true }),
      ...buildSwcTransform('m?js', { syntax: 'ecmascript', jsx: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    moduleNameMapper: {
      // The presets have no XMLHttpRequest, so axios uses Node's HTTP client.
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/': '<rootDir>/tests/support/IconStub.ts',
      // The entry that Metro picks; worklets can't be built from the CommonJS one.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  })),
  // One for each platform. On two cores, the default is one in all.
  maxWorkers: 2,
};
