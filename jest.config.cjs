// Packages that ship only modern modules or Flow, and so go through Babel like our own code.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'lucide-react-native',
  'nativewind',
  'gifted-charts-core',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['mobile', 'dev'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['./mobile/test/nativeModules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./mobile/babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['dynamic-import-node'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  // The app starts timers that outlive its last screen, as they may on a phone.
  forceExit: true,
};
