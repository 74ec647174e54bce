const DEV_ONLY = ['**/dev/**', '**/test/**'];

/** Builds an override that forbids imports of `patterns` in `directories`. */
function restrictImports(directories, patterns) {
  return {
    files: directories.map(directory => `${directory}/**/*.js`),
    excludedFiles: ['*.test.js'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [...DEV_ONLY, ...patterns],
          paths: [
            {
              name: 'lucide-react-native',
              message:
                'Import lucide-react-native/icons/<name>: the index adds 2.3 MB of bytecode.',
            },
          ],
        },
      ],
    },
  };
}

const UI = ['**/screens/**', '**/components/**', '**/navigation/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'server/', 'src/api/schema.d.ts'],
  overrides: [
    restrictImports(['src'], []),
    restrictImports(['src/screens'], ['axios', '**/api/**', '**/sync/**']),
    restrictImports(
      ['src/components'],
      ['axios', '**/api/**', '**/sync/**', '**/screens/**'],
    ),
    restrictImports(['src/store'], UI),
    restrictImports(['src/sync'], [...UI, '**/store/**']),
    restrictImports(['src/api'], [...UI, '**/store/**', '**/sync/**']),
    restrictImports(
      ['src/domain'],
      [...UI, '**/store/**', '**/sync/**', 'axios', 'react', 'react-native'],
    ),
    {
      files: ['dev/**', 'test/**', 'scripts/**', 'benchmarks/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true },
    },
    { files: ['test/**/*.js'], env: { jest: true } },
  ],
};
