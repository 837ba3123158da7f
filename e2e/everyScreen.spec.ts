import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect } from './support/app';
import { test } from './support/tileServer';
import { TOURS } from './support/tour';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'button-name',
  'label',
  'role-img-alt',
];

test.use({ viewport: { width: 360, height: 640 } });

/** Runs in the page. */
function layoutFaults() {
  const controls = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]',
    ),
  ];
  const small = controls.filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return width > 0 && !control.closest('[aria-hidden=true]') && Math.min(width, height) < 47.5;
  });
  const mob = [...document.querySelectorAll('[aria-label^="MOB:"]')].at(-1);
  const { x, y, width, height } = mob.getBoundingClientRect();
  return [
    ...small.map((control) => `under 48 dp: ${control.ariaLabel ?? control.textContent}`),
    ...(mob.contains(document.elementFromPoint(x + width / 2, y + height / 2)) ? [] : ['MOB is covered']),
    ...(document.body.innerText.match(/\[missing.*|undefined|NaN/g) ?? []),
  ];
}

/** Runs in the page. */
async function accessFaults(runOnly) {
  const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)=".*?"/g, '').slice(0, 120)}`),
  );
}

async function greenOrBlue(page) {
  const { data } = PNG.sync.read(await page.screenshot());
  let count = 0;
  for (let i = 0; i < data.length; i += 4) count += Number(data[i + 1] > 0 || data[i + 2] > 0);
  return count ? [`${count} pixels with green or blue`] : [];
}

const CHECKS = {
  'check 12: at night, red on black, with full targets and MOB in reach': {
    nightMode: true,
    faultsOn: async (page) => [...(await greenOrBlue(page)), ...(await page.evaluate(layoutFaults))],
  },
  // The dark and night palettes are checked pair by pair in Jest.
  'by day, with names and contrast': {
    nightMode: false,
    async faultsOn(page) {
      if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
      return page.evaluate(accessFaults, RULES);
    },
  },
};

for (const [title, { nightMode, faultsOn }] of Object.entries(CHECKS)) {
  for (const [part, tour] of Object.entries(TOURS)) {
    test.describe(() => {
      test.use({ online: part === 'charts' });
      test(`${title}: ${part}`, async ({ app, page, tiles }) => {
        await page.emulateMedia({ colorScheme: 'light' });
        await app.open({ settings: { nightMode } });
        const faults = [];
        async function look(name) {
          await page.evaluate(() => window.databaseIdle());
          faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`));
        }
        await tour(app, look, { page, tiles });
        expect(faults).toEqual([]);
      });
    });
  }
}
