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

module.exports = {
  maxWorkers: require('../tests/support/workerCount.cjs'),
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    const [transformer, options] = transform['\\.[jt]sx?$'];
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/mockNativeModules.ts'],
      transform: {
        '\\.mjs$': [transformer, options],
        // Metro implements import(); Jest does only for ES modules.
        '/app/src/.+\\.tsx?$': [
          transformer,
          { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ],
      moduleNameMapper: {
        // The presets have no XMLHttpRequest, so axios uses Node's HTTP client.
        '^axios$': require.resolve('axios'),
        // The entry that Metro picks; worklets can't be built from the CommonJS one.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
    };
  }),
};
