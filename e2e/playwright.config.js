import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.js';

export default defineConfig({
    outputDir: '../test-results',
    reporter: 'list',
    forbidOnly: true,
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions,
        actionTimeout: 15_000,
        viewport: { width: 390, height: 844 },
        timezoneId: 'Africa/Lagos',
        permissions: ['clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
    },
});
