import { expect, test } from './support/app';
import { starting } from './support/cruise';

const BREST = 'ticon/brest-3-fra-refmar';
const rowsOf = (page) =>
  page
    .getByRole('group', { name: /^(High|Low) water/ })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
const minutesOf = (row) => {
  const [, hours, minutes] = /(\d\d):(\d\d)/.exec(row);
  return 60 * hours + Number(minutes);
};

/** The cards above the tides grow as their first readings come. */
async function homeFilled(app) {
  for (const words of ['47°30.000′N', '0 overdue', 'No pressure sensor']) await app.sees(words);
}

async function openTides(app) {
  await homeFilled(app);
  await app.tap(starting('Next tides'));
}

test.use({ timezoneId: 'America/New_York' });

test('check 6: UTC shifts the table by the zone offset; the ports load only when needed', async ({
  app,
  page,
}) => {
  const loads = [];
  page.on('request', (request) => /\/ports-\w+\.js/.test(request.url()) && loads.push(request.url()));
  await app.open();
  await app.sees('Choose a port and star it');
  expect(loads).toEqual([]);

  await openTides(app);
  await app.type('Port or country', 'st malo');
  await page.getByRole('button', { name: /^Saint-Malo/ }).click();
  await app.sees('Local, UTC+2');
  await app.sees('Saturday 12 June 2027');
  const local = await rowsOf(page);
  expect(local.length).toBeGreaterThanOrEqual(3);
  await app.tap('Show times in UTC', 'switch');
  await expect(page.getByText('UTC', { exact: true })).toHaveCount(2);
  expect((await rowsOf(page)).map((row) => (minutesOf(row) + 120) % 1440)).toEqual(local.map(minutesOf));

  await app.tap('Make this the favourite port');
  expect(loads).toHaveLength(1);
  await app.restart();
  await app.sees('Saint-Malo · UTC');
  await app.sees('High water');
});

test('Brest on the day the clocks go forward, from New York: 23 hours to drag along', async ({
  app,
  page,
}) => {
  await app.open({ settings: { favouritePortId: BREST }, time: '2027-03-28T10:00:00Z' });
  await openTides(app);
  await app.sees('this day has 23 hours');
  const curve = page.getByRole('slider', { name: 'Height through the day' });
  await expect(curve).toHaveAttribute('aria-valuetext', /m at 12:0\d$/);

  await curve.scrollIntoViewIfNeeded();
  const { x, y, width } = await curve.boundingBox();
  await page.mouse.move(x + width / 2, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + 60, { steps: 4 });
  await expect(curve).toHaveAttribute('aria-valuetext', /^\d\.\d\d m at 0[3-6]:\d\d$/);
  await page.mouse.move(x + 1, y + 60, { steps: 4 });
  await page.mouse.up();
  await expect(curve).toHaveAttribute('aria-valuetext', /m at 00:00$/);
});

test('a tap holds when the words under the finger are replaced', async ({ app, page }) => {
  let release;
  const pressed = new Promise((done) => (release = done));
  await page.route(/\/ports-\w+\.js/, (route) => pressed.then(() => route.fallback()));
  await app.open({ settings: { favouritePortId: BREST } });
  await homeFilled(app);
  const words = page.getByText(/^Loading/);
  await words.hover({ force: true });
  await page.mouse.down();
  release();
  await expect(words).toHaveCount(0);
  await page.mouse.up();
  await app.sees('Saturday 12 June 2027');
});
