import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const NOT_ON_HERMES = { group: ['@date-fns/tz'], message: 'Zone arithmetic is the server’s job.' };
const WHOLE_DATE_FNS = {
  regex: '^date-fns$',
  message: 'Import date-fns/NAME: Metro keeps it all.',
};
const OUTSIDE = {
  domain: [
    NOT_ON_HERMES,
    WHOLE_DATE_FNS,
    { regex: '^(?!\\.|zod$|date-fns/)', message: 'domain has no I/O and no framework.' },
  ],
  frontend: [
    NOT_ON_HERMES,
    WHOLE_DATE_FNS,
    { regex: '(^@wlc|\\.\\.)/backend', message: 'The app never imports the server.' },
  ],
  backend: [{ regex: '(^@wlc|\\.\\.)/frontend', message: 'The server never imports the app.' }],
};

/** Imports run one way: `folders` of a workspace may not import from those `above` them. */
function layer(workspace, folders, above, more = []) {
  const upward = above.map(folder => ({
    regex: `^(\\.\\./)+${folder}(/|$)`,
    message: `${folder}/ is a layer above this one.`,
  }));
  return {
    files: folders.map(folder => `${workspace}/src/${folder}/**`.replace('//', '/')),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...OUTSIDE[workspace], ...upward, ...more] }],
    },
  };
}

const NO_HTTP = { regex: '^axios$|/services/api/', message: 'Call a hook: views never see HTTP.' };
const APP_VIEWS = ['navigation', 'screens', 'components'];
const SERVER_ENTRANCES = ['routes', 'sockets', 'jobs', 'cli', 'middleware'];

export default defineConfig(
  { ignores: ['**/dist/', 'frontend/android/', 'frontend/ios/', 'data/', 'demo-data/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}', 'bench/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{domain,frontend}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Intl.Segmenter', 'Intl.RelativeTimeFormat', 'Intl.PluralRules', 'crypto.randomUUID']
          .map(name => name.split('.'))
          .map(([object, property]) => ({ object, property, message: 'Hermes lacks it.' })),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web.' },
      ],
    },
  },
  layer('domain', [''], []),
  layer('domain', ['schemas'], ['api']),
  layer('domain', ['rules'], ['api', 'schemas']),
  layer('frontend', [''], []),
  layer('frontend', ['screens'], [], [NO_HTTP]),
  layer('frontend', ['components'], ['screens'], [NO_HTTP]),
  layer('frontend', ['hooks'], ['screens', 'components']),
  layer('frontend', ['store', 'services'], [...APP_VIEWS, 'hooks']),
  layer('frontend', ['theme', 'config'], [...APP_VIEWS, 'hooks', 'store', 'services']),
  layer('backend', [''], []),
  layer('backend', SERVER_ENTRANCES, ['models']),
  layer('backend', ['services'], SERVER_ENTRANCES),
  layer(
    'backend',
    ['models', 'migrations', 'database', 'config'],
    [...SERVER_ENTRANCES, 'services'],
  ),
);
