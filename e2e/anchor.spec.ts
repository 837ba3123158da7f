import { pointAt } from '../src/lib/geo/sphere';
import { dropAnchor, startPractice, typeTackle } from './support/anchoring';
import { ANCHORAGE, expect, test } from './support/app';
import { expectAt, fingersOn, placeOf } from './support/gestures';

test('checks 2 and 3: the radius is 39.4 m, and a rode too short starts no watch', async ({ app, page }) => {
  await app.open();
  await app.tab('Anchor');
  await typeTackle(app);
  await app.sees('39.4 m');
  await app.type('Rode (m)', '5');
  await app.sees('Rode too short for depth.');
  await app.sees(/GPS ±/);
  await app.tap('Drop anchor here');
  await app.tap('Start the watch');
  await app.sees(/Not watching yet/);
  await expect(page.getByRole('button', { name: 'Raise anchor' })).toHaveCount(0);
});

test('check 4: two fixes at 50 m loop the chosen sound under a full-screen alert, and again after the silence', async ({
  app,
  page,
}) => {
  await app.open();
  await dropAnchor(app);
  await app.tap('Sound');
  await app.tap('Klaxon', 'radio');
  await app.tap('Close');
  await app.nextFix({ metres: 50 });
  await app.sees('Outside the circle');
  expect(await app.sounding()).toBeNull();
  await app.nextFix({ metres: 50 });
  await expect.poll(app.sounding).toBe('klaxon');
  expect(await page.getByRole('alertdialog').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await app.tap('Silence 60 s');
  await expect.poll(app.sounding).toBeNull();
  for (let i = 0; i < 12; i++) await app.nextFix({ metres: 50 });
  await expect.poll(app.sounding).toBe('klaxon');
});

test('dragging along the strip moves a ghost boat to where she was', async ({ app, page }) => {
  await app.open();
  await dropAnchor(app);
  for (let i = 0; i < 6; i++) await app.nextFix({ metres: 20 });
  for (let i = 1; i <= 14; i++)
    await app.nextFix({ from: pointAt(ANCHORAGE, 0, 20), metres: 2 * i, bearing: 120 });
  await app.sees(/^HW /);
  const circle = await placeOf(page, 'circle-radius');
  const strip = await page.getByRole('slider').boundingBox();
  const y = strip.y + strip.height / 2;
  await (await fingersOn(page)).drag({ x: strip.x + strip.width - 10, y }, { x: strip.x + 50, y });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '20:00, 20 m, 180°');
  await expectAt(page, 'marker-ghost', { x: circle.x, y: circle.y - (20 / 39.4) * (circle.width / 2) });
});

test('practice rings the foghorn when the boat drags', async ({ app, page }) => {
  await app.open();
  await startPractice(app);
  await expect(page.getByTestId('line-trail-1-0')).toBeAttached();
  await app.tap('Drag');
  await app.wind(90_000);
  await expect.poll(app.sounding).toBe('foghorn');
  await app.sees('Anchor dragging');
});

test('a field stays in view when the keyboard takes its room', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await app.tab('Anchor');
  const field = page.getByRole('textbox', { name: 'Bow height (m)' });
  await field.click();
  await page.setViewportSize({ width: 360, height: 380 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('the second tap of a double tap presses nothing that has just come under it', async ({ app, page }) => {
  /** Low on the right, where the next button lies on a small phone. */
  async function doubleTap(name) {
    const button = page.getByRole('button', { name, exact: true }).last();
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    for (let taps = 0; taps < 2; taps++) {
      await page.mouse.click(x + 0.8 * width, y + 0.7 * height);
      await page.evaluate(() => window.databaseIdle());
      await page.clock.runFor(200);
    }
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await dropAnchor(app);
  // So that a busy machine cannot stretch the time between the taps.
  await page.clock.pauseAt('2027-06-12T18:00:50Z');
  await doubleTap('Raise anchor');
  await doubleTap('Keep watching');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.sees('Holding');
  await doubleTap('More for the watch');
  await doubleTap(/^Re-anchor/);
  await page.clock.runFor(300);
  await doubleTap('Re-anchor');
  await app.sees('Not watching yet');
});
