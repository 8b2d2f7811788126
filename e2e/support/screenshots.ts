import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { OUTPUT_DIRECTORY } from './settings';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const SHEET_GAP = 16;
const SHEET_GREY = 128;

/** The `tall` variants show what the others have to scroll to. */
const VARIANTS = {
  light: { ...LARGE_PHONE, appearance: 'light', textScale: 1 },
  dark: { ...LARGE_PHONE, appearance: 'dark', textScale: 1 },
  'small-light': { ...SMALL_PHONE, appearance: 'light', textScale: 1 },
  'small-dark': { ...SMALL_PHONE, appearance: 'dark', textScale: 1 },
  'large-text': { ...SMALL_PHONE, appearance: 'light', textScale: 2 },
  tall: { ...LARGE_PHONE, height: 1600, appearance: 'light', textScale: 1 },
  'tall-large-text': { ...SMALL_PHONE, height: 1600, appearance: 'light', textScale: 2 },
} as const;

type VariantName = keyof typeof VARIANTS;

function getVariantNames(): VariantName[] {
  const names =
    process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS).filter((name) => !name.startsWith('tall'));
  const unknownName = names.find((name) => !(name in VARIANTS));
  if (unknownName)
    throw new Error(`VARIANTS has "${unknownName}"; expected any of ${Object.keys(VARIANTS).join(', ')}`);
  return names as VariantName[];
}

/** Waits until the document has not changed for a moment, and its fonts and images have loaded. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const QUIET_PERIOD_MS = 250;
    const MAXIMUM_CHECK_COUNT = 16;
    let previousHtml = '';
    for (let checkCount = 0; checkCount < MAXIMUM_CHECK_COUNT; checkCount++) {
      const isLoading = [...document.images].some((image) => !image.complete && image.checkVisibility());
      if (document.body.innerHTML === previousHtml && !isLoading) break;
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), QUIET_PERIOD_MS));
    }
    await document.fonts.ready;
  });
}

function joinSideBySide(images: PNG[]): Buffer {
  const sheet = new PNG({
    width: images.reduce((width, image) => width + image.width + SHEET_GAP, -SHEET_GAP),
    height: Math.max(...images.map((image) => image.height)),
  });
  sheet.data.fill(Buffer.from([SHEET_GREY, SHEET_GREY, SHEET_GREY, 255]));
  let left = 0;
  for (const image of images) {
    PNG.bitblt(image, sheet, 0, 0, image.width, image.height, left, 0);
    left += image.width + SHEET_GAP;
  }
  return PNG.sync.write(sheet, { deflateLevel: 3, filterType: 0 });
}

/** Writes `<variant>/<name>.png` for each variant, and `<name>.png` with all of them side by side. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, 'screenshots');
  const devTools = await page.context().newCDPSession(page);
  const images: PNG[] = [];
  for (const variantName of getVariantNames()) {
    const { width, height, insets, appearance, textScale } = VARIANTS[variantName];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate((preferences) => window.preferencesStore.setState(preferences), {
      appearance,
      textScale,
    });
    await waitUntilStable(page);
    images.push(
      PNG.sync.read(await page.screenshot({ path: path.join(directory, variantName, `${name}.png`) })),
    );
  }
  await writeFile(path.join(directory, `${name}.png`), joinSideBySide(images));
}
