import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Within the API a folder imports only from those after it, and the three ways in share a level.
const API_LEVELS = [['http', 'jobs', 'admin'], ['features'], ['money'], ['ledger'], ['db']];
const APPS = ['api', 'gateway', 'mobile', 'sandbox', 'web'];

/** Keeps `files` from importing, by a relative path, any of `folders` or another app. */
function forbid(files, ...folders) {
    const regex = `^(\\.\\./)+(${[...folders, ...APPS.map((app) => `${app}/src`), 'apps', 'cli', 'scripts'].join('|')})\\b`;
    const message = 'Imports run one way: see docs/architecture.md.';
    return {
        files: [files],
        rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
    };
}

const importDirection = [
    forbid('{apps,packages}/*/src/**'),
    ...API_LEVELS.flatMap((level, place) =>
        level.map((folder) =>
            forbid(`apps/api/src/${folder}/**`, ...API_LEVELS.slice(0, place + 1).flat()),
        ),
    ),
    forbid('apps/mobile/src/features/**', 'navigation'),
    forbid('apps/mobile/src/features/wallets/**', 'navigation', 'trade'),
    forbid('apps/mobile/src/features/trade/**', 'navigation', 'wallets'),
];

export default defineConfig([
    globalIgnores(['**/dist/', '**/dist-*/', '**/.expo/', '.data/', 'test-results/']),
    js.configs.recommended,
    importDirection,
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
