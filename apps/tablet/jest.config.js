const path = require('node:path');

// These ship only as ES modules, so Babel must see them as it does React Native's own packages.
const TRANSFORMED = ['.*react-native', '@?expo', '@react-navigation', 'standard-navigation', '@noble', '@exodus'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': path.join(path.dirname(require.resolve('lucide-react-native')), 'icons/$1.js'),
    '^marked$': path.join(path.dirname(require.resolve('marked/package.json')), 'lib/marked.umd.js'),
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 90_000 };
