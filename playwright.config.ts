import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './testing/browser';

export default defineConfig({
    testDir: 'e2e',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    workers: 2,
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    use: { ...PHONE, launchOptions, locale: 'en-GB', screenshot: 'only-on-failure' },
});
