import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

const PORT = 8082;

export default defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to bundle the app.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: 'flows.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
    { name: 'responsiveness', testMatch: 'responsiveness.spec.ts' },
  ],
  webServer: {
    command: `npm run dev -- --no-dev --minify --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
