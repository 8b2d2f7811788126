import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { SceneOptions } from './support/scenes';
import {
  APP_PORT,
  APP_URL,
  findChromium,
  METRO_URL,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
} from './support/settings';

const exportDirectory = path.join(OUTPUT_DIRECTORY, 'web');

export default defineConfig<SceneOptions>({
  outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and an API server.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A page that Playwright serves in airplane mode counts as public, and needs this to reach a loopback API.
    permissions: ['local-network-access'],
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--no-pings'],
    },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    {
      name: 'accessibility',
      testMatch: '*.scenes.ts',
      grep: /@(full|empty|error)/,
      use: { sceneAction: 'audit', reducedMotion: 'reduce' },
    },
    {
      name: 'screenshots',
      testMatch: '*.scenes.ts',
      use: {
        sceneAction: 'capture',
        reducedMotion: 'reduce',
        deviceScaleFactor: Number(process.env.SCALE ?? 1),
      },
    },
  ],
  webServer: METRO_URL
    ? undefined
    : {
        command: [
          `npm exec --workspace dev/mobile -- expo export --platform web --output-dir "${exportDirectory}"`,
          `npx serve --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${APP_PORT} "${exportDirectory}"`,
        ].join(' && '),
        cwd: ROOT_DIRECTORY,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
        url: APP_URL,
        timeout: 900_000,
      },
});
