import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/server/chromium';
import { BUNDLE_PATH } from './dev/server/page';

const port = process.env.PORT ?? '8082';
const baseURL = `http://127.0.0.1:${port}`;
const launchOptions = getChromiumLaunchOptions();

export default defineConfig({
  outputDir: 'build/test-results',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Rome',
    screenshot: 'only-on-failure',
    permissions: ['microphone'],
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
  ],
  webServer: {
    command: 'npm run dev',
    env: { PORT: port },
    // The server answers this request once the first build has finished.
    url: baseURL + BUNDLE_PATH,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
