import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const PURE_PACKAGE_FILES = ['packages/{food,contract,paper-menu}/src/**'];
const APP_FILES = ['apps/mobile/src/**'];
const RESTAURANT_FEATURES =
  '{loyalty,till,restaurant,restaurants,owner,staff,menus,menu-editor,menu-import,print}';

const NO_TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|e2e|bench)(/|$)',
  message: 'The release must work without dev/, e2e/ and bench/.',
};
const NO_APP_IMPORTS = {
  regex: '^@menu/(server|mobile)(/|$)|^(\\.\\./)+(apps/|(server|mobile)/src/)',
  message: 'Imports run from apps to packages, never to an app.',
};
const NO_NODE_IMPORTS = {
  regex: '^node:|^@menu/models$',
  message: 'This code runs on Hermes, which has no Node.js modules.',
};
const NO_PROFILE_IMPORTS = {
  regex: '^\\..*/(diet-)?profiles?([-/]|$)',
  message: 'Loyalty and restaurant code must not reach diet data.',
};
const NO_PROFILE_CONTRACT_IMPORTS = {
  regex: '^@menu/contract$',
  importNamePattern: '[Pp]rofile',
  message: NO_PROFILE_IMPORTS.message,
};
const PRIVACY_PATTERNS = [NO_PROFILE_IMPORTS, NO_PROFILE_CONTRACT_IMPORTS];

/** A later entry replaces the options of an earlier one, so every entry repeats the direction patterns. */
function restrictImports(files, patterns = []) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_TOOLING_IMPORTS, NO_APP_IMPORTS, ...patterns] }],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this: it passes in Node.js and fails on a phone.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator', property: 'from' },
  { object: 'RegExp', property: 'escape' },
  ...['Segmenter', 'DisplayNames', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const SYNTAX_MISSING_IN_HERMES = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as `map.values().filter(...)`.
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]' +
    ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro evaluates a required JSON file on first use and resolves assets only through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['{apps,packages}/*/src/**']),
  restrictImports([...PURE_PACKAGE_FILES, ...APP_FILES], [NO_NODE_IMPORTS]),
  restrictImports(
    [`apps/server/src/${RESTAURANT_FEATURES}/**`, 'packages/menu-import/src/**'],
    PRIVACY_PATTERNS,
  ),
  restrictImports(
    [`{apps/mobile/src/features,packages/contract/src}/${RESTAURANT_FEATURES}/**`],
    [NO_NODE_IMPORTS, ...PRIVACY_PATTERNS],
  ),
  {
    files: [...PURE_PACKAGE_FILES, ...APP_FILES],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_MISSING_IN_HERMES.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', '__DEV__'],
    },
  },
  {
    files: ['{apps/mobile,dev/preview,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
);
