import js from '@eslint/js';
import angular from 'angular-eslint';
import type { Linter } from 'eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.spec.ts', 'server/test/**', 'e2e/**', '**/*.config.ts', 'scripts/picture.ts'];

/** Source is linted with its types, from the project that compiles it. */
const PROJECTS = {
  'app/tsconfig.json': ['app/src/**/*.ts'],
  'server/tsconfig.json': ['server/src/**/*.ts', 'shared/src/**/*.ts'],
  'tsconfig.json': ['bin/*.js', 'scripts/**/*.ts', 'bench/**/*.ts'],
  // This benchmark runs code in the browser too.
  'e2e/tsconfig.json': ['bench/app.ts', 'bench/app/*.ts'],
};

const ZOD_IMPORT = {
  selector: 'ImportDeclaration[source.value="zod"] > :matches(ImportSpecifier, ImportDefaultSpecifier)',
  message: "Write `import * as z from 'zod'`: a named import makes zod four times larger in the bundle.",
};

const OWNER_ID = ':matches(MemberExpression[property.name="ownerId"], Identifier[name="ownerId"])';

/** In turn: `===`, a list of recipients, `where('ownerId', …)`, `where(…, ownerId)`, `and({ ownerId })`, and raw SQL. */
const OWNER_COMPARISONS = [
  `BinaryExpression > ${OWNER_ID}`,
  `ArrayExpression > ${OWNER_ID}`,
  String.raw`CallExpression[arguments.length=3][arguments.0.value=/(^|\.)ownerId$/]`,
  `CallExpression[arguments.1.value=/^(=|!=|<>)$/] > ${OWNER_ID}`,
  'CallExpression[callee.property.name=/^(and|or)$/] > ObjectExpression > Property[key.name="ownerId"]',
  String.raw`TemplateElement[value.raw=/owner_id\s*(=|<>|!=|in\b)|(=|<>)\s*(\w+\.)?owner_id|^\s*(not )?in \([^)]*owner_id/]`,
].map((selector) => ({ selector, message: 'Ask server/src/services/access who may see, act or be told.' }));

function forbidImports(group: string[], message: string): Linter.RulesRecord {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }] };
}

export default defineConfig(
  globalIgnores(['dist', 'generated', '.*/', 'app/{android,ios,public}', 'test-results', 'playwright-report']),
  {
    files: ['**/*.{js,ts}'],
    extends: [js.configs.recommended, ts.configs.recommended],
    rules: {
      // The type checker knows the globals.
      'no-undef': 'off',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-irregular-whitespace': ['error', { skipTemplates: true, skipRegExps: true }],
      'no-restricted-syntax': ['error', ZOD_IMPORT],
    },
  },
  Object.entries(PROJECTS).map(([project, files]) => ({
    files,
    ignores: TESTS,
    extends: [ts.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/unbound-method': ['error', { ignoreStatic: true }],
    } satisfies Linter.RulesRecord,
  })),
  {
    files: ['**/*.{js,ts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, ignoreUsingDeclarations: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['bin/*.js'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['app/src/**/*.ts'],
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
  },
  {
    files: ['app/src/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
    rules: {
      '@angular-eslint/template/no-any': 'error',
      '@angular-eslint/template/eqeqeq': ['error', { allowNullOrUndefined: true }],
    },
  },
  {
    files: ['app/src/{routes,shared,utils}/**/*.ts'],
    rules: forbidImports(
      ['@angular/common/http', '@capacitor/*', 'capacitor-*'],
      'HTTP calls and device plugins belong in app/src/services.',
    ),
  },
  {
    files: ['server/src/**/*.ts', 'shared/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/services/access/**', 'server/src/shared/database/migrations/**'],
    rules: { 'no-restricted-syntax': ['error', ZOD_IMPORT, ...OWNER_COMPARISONS] },
  },
  {
    files: ['server/src/{routes,utils}/**/*.ts', 'shared/src/**/*.ts'],
    ignores: TESTS,
    rules: forbidImports(['kysely', 'pg', '@electric-sql/*'], 'SQL belongs in server/src/services and migrations.'),
  },
);
