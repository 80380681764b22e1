module.exports = {
  entry: ['dev/index.tsx', 'dev/metro.config.js', 'e2e/**/*.{spec,capture}.ts', '**/*.test.{js,ts,tsx}'],
  project: ['**/*.{js,ts,tsx}'],
  // A type that appears in its own file's exported signatures is part of that file's interface.
  ignoreExportsUsedInFile: { interface: true, type: true },
};
