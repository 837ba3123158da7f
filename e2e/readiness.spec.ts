import { dropAnchor, typeTackle } from './support/anchoring';
import { expect, test } from './support/app';

test('the list says that the tab must stay awake, and the rehearsal rings', async ({ app, page }) => {
  await app.open();
  await app.tab('Anchor');
  await typeTackle(app);
  await app.sees(/GPS ±/);
  await app.tap('Drop anchor here');
  await app.sees(/this tab must stay open/);
  await app.tap('Rehearse the alarm');
  await app.sees('The alarm will ring in 10 seconds.');
  expect(await app.sounding()).toBeNull();
  await page.clock.fastForward(10_000);
  await expect.poll(app.sounding).toBe('foghorn');
  await app.tap('Stop the test');
  await expect.poll(app.sounding).toBeNull();
});

test('after a reload, a browser that will not play says so, and plays at the first touch', async ({
  app,
  page,
}) => {
  await app.open();
  await dropAnchor(app);
  // Playwright's own calls count as gestures, so the browser's rule is acted out.
  await page.addInitScript(() => {
    let touched = false;
    addEventListener('pointerdown', () => (touched = true), true);
    Object.defineProperty(navigator, 'userActivation', { get: () => ({ hasBeenActive: touched }) });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return touched ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  await app.restart();
  await app.sees(/plays no sound until you touch/);
  await app.nextFix({ metres: 90 });
  await app.sees('The alarm sound could not be played.');
  expect(await app.sounding()).toBeNull();
  await page.getByRole('heading', { name: 'Anchor dragging' }).click();
  await expect.poll(app.sounding).toBe('foghorn');
});
