module.exports = {
  entry: [
    'babel.config.js',
    'dev/index.tsx',
    'dev/metro.config.js',
    'plugins/*.js',
    'e2e/**/*.{spec,capture,timing}.ts',
    '**/*.test.{js,ts,tsx}',
  ],
  project: ['**/*.{js,ts,tsx}'],
  // A type that appears in its own file's exported signatures is part of that file's interface.
  ignoreExportsUsedInFile: { interface: true, type: true },
  // knip assumes expo-updates in every Expo app, and reads neither Babel's presets nor Playwright's webServer.
  ignoreDependencies: ['babel-preset-expo', 'expo-updates', 'serve'],
};
