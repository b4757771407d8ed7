const TEST_FILES = ['**/*.test.js', 'test/**'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist', 'build', 'coverage', '!.*.js', '!.ci'],
  parserOptions: { sourceType: 'module' },
  rules: {
    curly: 'error',
    eqeqeq: 'error',
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          {
            target: ['src', 'App.js', 'index.js'],
            from: ['dev', 'test', 'server', 'console'],
          },
          { target: 'server', from: ['dev', 'test', 'src', 'console'] },
          { target: 'console', from: ['dev', 'test', 'server'] },
          {
            target: 'domain',
            from: ['dev', 'test', 'src', 'server', 'console'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.js'],
      env: { node: true },
    },
    {
      files: [
        'console/src/**',
        'dev/preview/**',
        'dev/screenshots/**',
        'server/public/**',
        'test/browser/**',
      ],
      env: { browser: true },
    },
    {
      // Code that runs on Hermes, which lacks these APIs.
      files: ['src/**', 'domain/**', './App.js', './index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'structuredClone',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
            message:
              'Intl on Hermes has only Collator, NumberFormat and DateTimeFormat.',
          },
          {
            selector: "Property[key.name='signDisplay']",
            message: 'Hermes on iOS does not implement signDisplay.',
          },
        ],
      },
    },
    {
      files: ['src/**', './App.js'],
      excludedFiles: TEST_FILES,
      extends: ['plugin:react-native-a11y/basic'],
      rules: {
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        'react-native-a11y/has-accessibility-hint': 'off',
      },
    },
    {
      // Text that users see comes from the translation files.
      files: ['src/**', './App.js', 'console/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'react/jsx-no-literals': [
          'error',
          { noStrings: true, ignoreProps: true },
        ],
      },
    },
    {
      files: TEST_FILES,
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
