const { join } = require('node:path');

const SHIPPED_UNBUILT =
  '@orpc|json-schema-typed|escape-string-regexp|rou3|nativewind|pretendard|lucide-react-native|uuid|vcard-creator';
const SCRIPTS = '\\.[jt]sx?$';

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
    const [ignored, ...alsoIgnored] = transformIgnorePatterns;
    const babel = [
      'babel-jest',
      { caller: transform[SCRIPTS][1].caller, configFile: join(__dirname, '../../app/babel.config.js') },
    ];
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      rootDir: __dirname,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/support/nativeModules.cjs'],
      transform: { [SCRIPTS]: babel, '\\.[cm]js$': babel },
      transformIgnorePatterns: [ignored.replace('(.pnpm|', `(.pnpm|${SHIPPED_UNBUILT}|`), ...alsoIgnored],
    };
  }),
};
