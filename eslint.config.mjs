import { readdirSync } from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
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
    {
      regex: '^(?!\\.|zod$|es-toolkit/predicate$|date-fns/)',
      message: 'domain has no I/O and no framework.',
    },
  ],
  frontend: [
    NOT_ON_HERMES,
    WHOLE_DATE_FNS,
    { regex: '(^@wlc|\\.\\.)/backend', message: 'The app never imports the server.' },
  ],
  backend: [{ regex: '(^@wlc|\\.\\.)/frontend', message: 'The server never imports the app.' }],
};

/** Keeps `folder` of a workspace from importing the packages that are not for it. */
function packageRule(workspace, folder = '', more = []) {
  return {
    files: [`${workspace}/src/${folder}**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [...OUTSIDE[workspace], ...more] }] },
  };
}

const NO_HTTP = { regex: '^axios$|/services/api/', message: 'Call a hook: views never see HTTP.' };

// Each order lists a folder's contents from the top down. Each entry imports only from later ones.
const DOMAIN_ORDER = ['index.ts', 'api', 'schemas', 'rules', 'refusal.ts', 'limits.ts'];
const APP_ORDER = [
  'testing',
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'routes.ts',
  'hooks',
  'services',
  'store',
  'storage',
  'device',
  'wording',
  'theme',
  'config',
];
const SERVER_ENTRANCES = ['cli', 'server.ts', 'app.ts', 'routes', 'sockets', 'jobs', 'middleware'];
const SERVER_ORDER = [
  'testing',
  ...SERVER_ENTRANCES,
  'demo',
  'services',
  'context',
  'rateLimits',
  'liveEvents',
  'redis',
  'requests',
  'time',
  'random',
  'migrations',
  'models',
  'database',
  'config',
];
const SERVICE_ORDER = [
  'operations',
  'accountDeletion',
  'home',
  'moderation',
  'challenges',
  'reviews',
  'entries',
  'reviewQueues',
  'scores',
  'chat',
  'groups',
  'hydration',
  'accounts',
  'reports',
  'media',
  'lookups',
  'permissions',
];

/** Zones that hold all that is in `parent` to one order. */
function oneWay(parent, order) {
  const unlisted = readdirSync(path.join(import.meta.dirname, parent)).find(
    name => !order.includes(name) && !/^\.|\.test\.tsx?$/.test(name),
  );
  if (unlisted) {
    throw new Error(`Give ${parent}/${unlisted} its place in the order in eslint.config.mjs.`);
  }
  const paths = order.map(name => `${parent}/${name}`);
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1),
    message: `It is above ${target}: see the order in eslint.config.mjs.`,
  }));
}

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
  packageRule('domain'),
  packageRule('frontend'),
  packageRule('frontend', '{screens,components}/', [NO_HTTP]),
  packageRule('backend'),
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay('domain/src', DOMAIN_ORDER),
            ...oneWay('frontend/src', APP_ORDER),
            ...oneWay('backend/src', SERVER_ORDER),
            ...oneWay('backend/src/services', SERVICE_ORDER),
            {
              target: SERVER_ENTRANCES.map(name => `backend/src/${name}`),
              from: 'backend/src/models',
              message: 'Call a service.',
            },
          ],
        },
      ],
    },
  },
);
