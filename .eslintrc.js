module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'test-results/'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['test/**'], env: { jest: true } },
  ],
};
