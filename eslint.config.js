import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
    globalIgnores(['**/dist/', '**/dist-*/', '**/.expo/', '.data/', 'test-results/']),
    js.configs.recommended,
    {
        ignores: [
            'apps/mobile/**',
            'apps/web/src/**',
            'apps/sandbox/public/**',
            'packages/shared/src/**',
        ],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['apps/web/src/**', 'apps/sandbox/public/**', 'e2e/**', 'bench/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['apps/mobile/**/*.js', 'apps/web/src/**/*.{js,jsx}'],
        extends: [expo],
        // The bundlers prove that imports resolve; this rule cannot read package export maps.
        rules: { 'import/no-unresolved': 'off' },
    },
    {
        files: ['apps/mobile/test/**', 'apps/mobile/**/*.test.js', 'apps/mobile/*.config.js'],
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
    },
    {
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'prefer-const': 'error',
        },
    },
]);
