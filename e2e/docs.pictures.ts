import { startPractice, typeTackle } from './support/anchoring';
import { test } from './support/app';
import { LEGS } from './support/cruise';

test.use({ viewport: { width: 390, height: 780 } });

async function picture(page, path) {
  // Long enough for the chart to settle on its framing.
  await page.waitForTimeout(800);
  await page.screenshot({ path });
}

test('the anchor watch, for the docs', async ({ app, page }) => {
  const save = (name) => picture(page, `docs/pictures/${name}.png`);
  await app.open();
  await app.tab('Anchor');
  await typeTackle(app, { Margin: '15', Rode: '40' });
  await page.getByRole('textbox', { name: 'Margin (m)' }).blur();
  await save('setup');
  await startPractice(app);
  await app.tap('Shift the wind');
  await app.wind('08:00');
  await save('watch');
  await app.tap('Turn night mode on');
  await save('night');
  await app.tap('Turn night mode off');
  await app.tap('Drag');
  await app.wind('01:00');
  await app.sees('Anchor dragging');
  await save('alarm');
});

test('a whole cruise, into reports/cruise', async ({ app, page }) => {
  let count = 10;
  await app.open();
  for (const leg of Object.values(LEGS)) {
    await leg(app, (name) => picture(page, `reports/cruise/${count++}-${name}.png`));
    await app.restart();
  }
});
