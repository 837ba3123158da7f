// Usage: npx tsx scripts/build-icons.ts. Renders assets/icons/mark.svg into the images that app.config.ts names.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PALETTES } from '../src/theme/palettes';
import { launchOptions } from './support/browser.mjs';

const { dark, light, night } = PALETTES;

/** `share` is the mark's part of the width. With no `ground`, the image is transparent. */
type Image = { px: number; share: number; anchor: string; trail: string; ground?: string };

const coloured = { anchor: dark.text, trail: dark.accent };
const IMAGES: Record<string, Image> = {
  app: { px: 1024, share: 0.8, ...coloured, ground: dark.page },
  // Launchers may mask away all but the middle 66 of 108 dp.
  adaptive: { px: 1024, share: 0.56, ...coloured },
  notification: { px: 96, share: 1, anchor: light.onFill, trail: light.onFill },
  favicon: { px: 48, share: 0.94, ...coloured, ground: dark.page },
  // The splash shows before the theme is known, so it must be fit for the night.
  splash: { px: 512, share: 1, anchor: night.outline, trail: night.outline },
};

const pageOf = ({ share, anchor, trail, ground = 'transparent' }: Image) => `
  <style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
    svg { width: ${100 * share}vw }
    .anchor { color: ${anchor} }
    .trail { color: ${trail} }
  </style>
  ${readFileSync('assets/icons/mark.svg', 'utf8')}`;

async function render() {
  const browser = await chromium.launch(launchOptions());
  for (const [name, image] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: image.px, height: image.px } });
    await page.setContent(pageOf(image));
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: !image.ground });
  }
  await browser.close();
}

void render();
