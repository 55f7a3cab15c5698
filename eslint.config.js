import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const untyped = ['**/*.test.{ts,tsx}', 'test/**', '**/*.config.ts', '**/*.{js,cjs,mjs}'];
const htmlSinks = [
  'dangerouslySetInnerHTML',
  'innerHTML',
  'outerHTML',
  'insertAdjacentHTML',
  'setHTML',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', '**/public']),
  js.configs.recommended,
  {
    files: ['app/**', 'dev/app/**'],
    extends: [expo],
    // tsc checks these already, and much faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: untyped,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Kysely's documented style destructures its expression builder, whose methods do not use `this`.
    files: ['server/**'],
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },
  {
    files: untyped,
    extends: [typescript.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(Identifier, JSXIdentifier)[name=/^(${htmlSinks.join('|')})$/]`,
          message: 'This API parses its value as HTML. Render user text as a text node.',
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
);
