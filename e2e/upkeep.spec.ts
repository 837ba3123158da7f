import { PNG } from 'pngjs';
import { expect, test } from './support/app';

const tapRow = (page, name) => page.getByRole('button', { name }).last().click();

async function saveForm(app, fields) {
  for (const [label, text] of Object.entries(fields)) await app.type(label, text);
  await app.tap('Save');
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('checks 1 and 7: an empty Home, then an expired lifejacket', async ({ app, page }) => {
    await app.open();
    await app.sees('0 overdue');
    await app.sees('Tell the app about your boat');
    await expect(page.getByRole('button', { name: 'MOB: man overboard' }).first()).toBeInViewport({
      ratio: 1,
    });
    await expect(page.getByRole('button', { name: /^Anchor watch/ })).toBeInViewport({ ratio: 1 });

    await app.tap('Safety gear');
    await tapRow(page, /^Lifejackets/);
    await app.tap('Calendar for Expiry date');
    const { width, height } = await page.getByRole('button', { name: 'Friday 11 June 2027' }).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
    await app.tap('Friday 11 June 2027');
    await app.tap('Save');
    await expect(page.getByText('Expired 11 Jun 2027')).toHaveCSS('color', 'rgb(255, 128, 120)');
    await app.tap('Back');
    await app.sees('1 overdue');
  });
});

test('check 10: an engine task falls due, and its receipt is kept', async ({ app, page }) => {
  await app.open({ settings: { nightMode: true } });
  await app.tap('Maintenance');
  await app.tap('Add task');
  await saveForm(app, { 'What to do': 'Oil change', 'Every (hours)': '100', 'Last done at (hours)': '200' });
  await tapRow(page, /^Engine hours/);
  await saveForm(app, { 'Meter reading (h)': '300' });
  await app.sees(/^Due$/);

  await tapRow(page, /^Oil change/);
  await app.tap('Record a service');
  const paper = new PNG({ width: 30, height: 40 });
  paper.data.fill(255);
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Add photo');
  await (await chooser).setFiles({ name: 'till.png', mimeType: 'image/png', buffer: PNG.sync.write(paper) });
  await app.sees('till.png');
  await saveForm(app, { Cost: '1 234,50' });
  await app.sees('400 h');

  await app.restart();
  await app.tap('Maintenance');
  await tapRow(page, /^Oil change/);
  await app.sees('Cost 1234.50');
  await app.tap('Open till.png');
  // White paper, seen by night.
  await expect
    .poll(async () => {
      const { data, width, height } = PNG.sync.read(
        await page.getByLabel('till.png', { exact: true }).screenshot(),
      );
      const middle = 4 * (width * (height >> 1) + (width >> 1));
      return [...data.subarray(middle, middle + 3)];
    })
    .toEqual([255, 0, 0]);
});
