import { dropAnchor, typeTackle } from './support/anchoring';
import { ANCHORAGE, expect, test } from './support/app';
import { expectAt, fingersOn, onChart, placeOf, shifted } from './support/gestures';

const RADIUS_M = 39.4;
/** Where a point goes when the chart is enlarged about another. */
const enlarged = (point, about, factor) =>
  shifted(about, (point.x - about.x) * factor, (point.y - about.y) * factor);

async function expectCircle(page, middle, widthPx) {
  await expectAt(page, 'marker-anchor', middle);
  await expectAt(page, 'circle-radius', middle);
  expect(Math.abs((await placeOf(page, 'circle-radius')).width - widthPx)).toBeLessThanOrEqual(2);
}

async function watchAt(app, page, from = ANCHORAGE) {
  await app.moveTo({ from });
  await app.open({ settings: { disclaimerSeen: true } });
  await dropAnchor({ ...app, nextFix: (where) => app.nextFix({ from, ...where }) });
  await app.tap('Refit');
  return placeOf(page, 'circle-radius');
}

test('pan, pinch, double tap, wheel and buttons keep the chart under the fingers', async ({ app, page }) => {
  const framed = await watchAt(app, page);
  const fingers = await fingersOn(page);
  let [middle, width] = [framed, framed.width];
  const expectZoomed = (about, factor) => {
    [middle, width] = [enlarged(middle, about, factor), width * factor];
    return expectCircle(page, middle, width);
  };

  // From the anchor itself, which a stray touch must not move.
  await fingers.drag(middle, shifted(middle, 30, -45));
  middle = shifted(middle, 30, -45);
  await expectCircle(page, middle, width);
  await expectAt(page, 'marker-boat', shifted(middle, 0, (-20 / RADIUS_M) * (width / 2)));

  const about = shifted(middle, -40, 60);
  await fingers.pinch(about, 200, 80);
  await expectZoomed(about, 0.4);
  await expect(onChart(page, 'circle-radius')).toHaveAttribute('stroke-width', '2');
  expect((await placeOf(page, 'marker-anchor')).width).toBeCloseTo(48);

  await fingers.doubleTap(about);
  await expectZoomed(about, 2);

  await page.mouse.move(120, 260);
  await page.mouse.wheel(0, 240);
  await expectZoomed({ x: 120, y: 260 }, 0.5);

  await app.tap('Zoom in');
  await expectZoomed(framed, 2);

  // A boat that leaves the frame does not take the view from a skipper who is looking around.
  await app.nextFix({ metres: 38, bearing: 90 });
  await expectAt(page, 'marker-boat', shifted(middle, (38 / RADIUS_M) * (width / 2), 0));
  await expectCircle(page, middle, width);

  await app.tap('Refit');
  await expectCircle(page, framed, framed.width);
});

test('the anchor is dragged by its grip or placed by a long press, and a pinch does not carry it', async ({
  app,
  page,
}) => {
  await app.open({ settings: { disclaimerSeen: true } });
  await app.tab('Anchor');
  await typeTackle(app);
  await app.sees(/GPS ±/);
  await app.tap('Refit');
  const start = await placeOf(page, 'circle-preview');
  const fingers = await fingersOn(page);

  const grip = shifted(start, 20, 20);
  await fingers.drag(grip, shifted(grip, 40, -30));
  await expectAt(page, 'circle-preview', shifted(start, 40, -30));
  await expectAt(page, 'marker-anchor', shifted(start, 40, -30));
  await expectAt(page, 'marker-boat', start);

  const pressed = shifted(start, -60, 30);
  await fingers.longPress(pressed);
  await expectAt(page, 'marker-anchor', pressed);

  const between = shifted(pressed, 60, 0);
  await fingers.pinch(between, 120, 60);
  await expectAt(page, 'marker-anchor', enlarged(pressed, between, 0.5));
  await expectAt(page, 'circle-preview', enlarged(pressed, between, 0.5));
});

test('on 180° at 78° N the chart is true, from the whole world to zoom 22', async ({ app, page }) => {
  const from = { lat: 78, lon: 179.9999 };
  const framed = await watchAt(app, page, from);
  expect(Math.abs(framed.width - framed.height)).toBeLessThanOrEqual(2);
  await app.nextFix({ from, metres: 30, bearing: 90 });
  await expectAt(page, 'marker-boat', shifted(framed, (30 / RADIUS_M) * (framed.width / 2), 0));

  await page.mouse.move(framed.x, framed.y);
  await page.mouse.wheel(0, 10_000);
  await app.sees(/^\d+\sNM$/);
  await expectAt(page, 'marker-anchor', framed);

  await app.tap('Refit');
  await expectCircle(page, framed, framed.width);
  await page.mouse.move(framed.x, framed.y);
  await page.mouse.wheel(0, -10_000);
  await app.sees(/^0\.5\sm$/);
  await expectAt(page, 'circle-ring-1', await placeOf(page, 'marker-anchor'));
});
