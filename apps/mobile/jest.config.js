function defineProject(platform, testMatch) {
  // The same Babel preset and React Compiler as in Metro's phone bundles.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  const presets = ['babel-preset-expo'];

  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: './test-support/jest-environment.js',
    setupFilesAfterEnv: ['./test-support/jest-setup.ts'],
    transform: {
      '/node_modules/.+\\.[jt]sx?$': [
        'babel-jest',
        { presets, caller: { ...caller, isNodeModule: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { presets, caller }],
    },
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    defineProject('ios', ['**/*.test.{ts,tsx}']),
    defineProject('android', ['**/acceptance/*.test.ts']),
  ],
};
