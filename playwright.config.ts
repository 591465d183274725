import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 8082;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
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
