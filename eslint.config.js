import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Imports run one way: mobile → contract, and cli → server → engine → contract. */
const mayNotImport = (folder, others, packages = []) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(#|(\\.\\./)+)(${others.join('|')})(/|$)`,
            message: `${folder} must not depend on ${others.join(', ')}.`,
          },
          ...packages.map((name) => ({ regex: `^${name}`, message: `${folder} must not use ${name}.` })),
        ],
      },
    ],
  },
});

/** In the engine: verdict → signals → features → model, lexicon. Reading stands apart, on the same two. */
const ENGINE_LAYERS = {
  signals: ['verdict', 'read'],
  features: ['verdict', 'signals', 'read'],
  read: ['verdict', 'signals', 'features'],
  model: ['verdict', 'signals', 'features', 'read'],
  lexicon: ['verdict', 'signals', 'features', 'read', 'model'],
};
const OUTSIDE_ENGINE = ['server', 'cli', 'mobile'];
const SERVER_PACKAGES = ['fastify', 'drizzle-orm'];

export default defineConfig(
  globalIgnores(['mobile/{dist,.expo,ios,android}/', '.data/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['mobile/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    // Metro, Babel and Jest load their settings and stand-ins as CommonJS.
    files: ['mobile/**/*.js', 'mobile/**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport('contract', ['engine', 'server', 'cli', 'mobile'], ['node:']),
  mayNotImport('engine', OUTSIDE_ENGINE, SERVER_PACKAGES),
  Object.entries(ENGINE_LAYERS).map(([layer, above]) => ({
    ...mayNotImport(`engine/src/${layer}`, [...above, 'training', ...OUTSIDE_ENGINE], SERVER_PACKAGES),
    ignores: ['**/*.test.ts'],
  })),
  mayNotImport('server', ['cli', 'mobile']),
  mayNotImport('mobile', ['engine', 'server', 'cli']),
);
