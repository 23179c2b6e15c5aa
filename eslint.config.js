import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/phone/**'];
const browserOnly = [
  '**/*.web.{ts,tsx}',
  '**/web/**',
  '**/{BrowserCanvas,media-keys,service-worker}.*',
];
const notOnPhones =
  `window document navigator location history localStorage sessionStorage indexedDB
  addEventListener crypto WebAssembly Worker BroadcastChannel Buffer RTCPeerConnection MediaStream`.split(
    /\s+/,
  );

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/test-results',
    '{apps/mobile,dev}/{android,ios,public}',
  ]),
  js.configs.recommended,
  ts.configs.strictTypeChecked,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // What type-checks, and works in Node and in a browser, but fails on a phone.
    files: ['apps/mobile/src/**', 'packages/*/src/**', 'dev/app/**'],
    ignores: [...tests, ...browserOnly],
    rules: {
      'no-restricted-globals': [
        'error',
        ...notOnPhones.map((name) => ({ name, message: 'Phones lack it.' })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
    },
  },
  {
    files: ['packages/client/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name=/^(setTimeout|setInterval|requestAnimationFrame)$/]',
          message: 'Use the clock port: these stop when a phone goes dark.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['**/design-system/Modal.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Modal'], message: "Use the design system's." },
      ],
    },
  },
  { files: [...tests, '**/*.{js,cjs,mjs}'], extends: [ts.configs.disableTypeChecked] },
  {
    files: ['**/*.{js,cjs}', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
