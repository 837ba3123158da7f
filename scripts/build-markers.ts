// Usage: npx tsx scripts/build-markers.ts. Renders the chart's symbols, and its grid, as images for Google's map.
import { chromium } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { MARKER_INKS, pathsOf, SQUARE_DP, SYMBOL_DP, SYMBOLS, type SymbolName } from '../src/map/symbols';
import { TILE_DP } from '../src/lib/tiles/mercator';
import { PALETTES } from '../src/theme/palettes';
import { launchOptions } from './support/browser.mjs';

const FOLDER = 'assets/markers';
const INDEX = 'src/map/google/markerImages.ts';
const { dark } = PALETTES;

function svgOf(name: SymbolName, ink: string) {
  const paths = pathsOf(name, ink, dark.page).map((path) =>
    Object.entries(path).map(([attribute, value]) => `${kebabCase(attribute)}="${value}"`),
  );
  return `<svg viewBox="${-SYMBOL_DP / 2} ${-SYMBOL_DP / 2} ${SYMBOL_DP} ${SYMBOL_DP}" style="position: fixed; inset: 0"
    stroke-linecap="round" stroke-linejoin="round">${paths.map((path) => `<path ${path.join(' ')}/>`).join('')}</svg>`;
}

async function build() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({
    viewport: { width: SYMBOL_DP, height: SYMBOL_DP },
    deviceScaleFactor: 3,
  });
  let index = '';
  for (const name of Object.keys(SYMBOLS) as SymbolName[]) {
    index += `${name}: {\n`;
    for (const ink of MARKER_INKS) {
      await page.setContent(svgOf(name, dark[ink]));
      const path = `${FOLDER}/${name}-${ink}`;
      await page.screenshot({ path: `${path}.png`, omitBackground: true, scale: 'css' });
      await page.screenshot({ path: `${path}@3x.png`, omitBackground: true });
      index += `${ink}: require('../../../${path}.png'),\n`;
    }
    index += '},\n';
  }
  const source = `// Written by scripts/build-markers.ts.\nexport const MARKER_IMAGES = {\n${index}};`;
  writeFileSync(INDEX, await format(source, { ...(await resolveConfig(INDEX)), filepath: INDEX }));

  const tile = await browser.newPage({ viewport: { width: TILE_DP, height: TILE_DP } });
  const rule = (deg: number) =>
    `linear-gradient(${deg}deg, ${dark.divider} 1px, transparent 0) 0 0 / ${SQUARE_DP}px ${SQUARE_DP}px`;
  await tile.setContent(`<body style="background: ${rule(90)}, ${rule(180)} ${dark.panel}">`);
  const png = (await tile.screenshot()).toString('base64');
  writeFileSync(`${FOLDER}/grid.json`, `${JSON.stringify({ png }, null, 2)}\n`);
  await browser.close();
}

void build();
