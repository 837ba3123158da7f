import { expect } from '@playwright/test';

// Real touches, as the browser gets them from a screen. Points are { x, y } on the page.

const STEPS = 8;
const pause = (ms) => new Promise((done) => setTimeout(done, ms));

export const shifted = ({ x, y }, across, down) => ({ x: x + across, y: y + down });
export const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The one on the screen in front. */
export const onChart = (page, testId) => page.getByTestId(testId).filter({ visible: true }).last();

/** Where something is once it has stopped moving: its middle and its size. */
export async function placeOf(page, testId) {
  const { x, y, width, height } = await onChart(page, testId).evaluate(async (element) => {
    const frame = () => new Promise(requestAnimationFrame);
    let [box, stillFrames] = ['', 0];
    while (stillFrames < 4) {
      await frame();
      const now = JSON.stringify(element.getBoundingClientRect());
      [box, stillFrames] = [now, now === box ? stillFrames + 1 : 0];
    }
    return JSON.parse(box);
  });
  return { x: x + width / 2, y: y + height / 2, width, height };
}

export const expectAt = (page, testId, point, withinPx = 2) =>
  expect
    .poll(async () => apart(await placeOf(page, testId), point), {
      message: `px from ${testId} to its place`,
    })
    .toBeLessThanOrEqual(withinPx);

export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  const fingers = {
    down: (...points) => send('touchStart', points),
    moveTo: (...points) => send('touchMove', points),
    lift: () => send('touchEnd', []),
    /** Slides each finger from its start to its end, and leaves it down. */
    async slide(starts, ends) {
      await fingers.down(...starts);
      for (let step = 1; step <= STEPS; step += 1) {
        const along = (start, i) =>
          shifted(start, ((ends[i].x - start.x) * step) / STEPS, ((ends[i].y - start.y) * step) / STEPS);
        await fingers.moveTo(...starts.map(along));
      }
    },
    /** Stops before lifting, so that nothing is thrown. */
    async drag(from, to) {
      await fingers.slide([from], [to]);
      await pause(120);
      await fingers.lift();
    },
    /** Two fingers either side of `about` go from one distance apart to another. */
    async pinch(about, fromPx, toPx) {
      const pair = (px) => [shifted(about, -px / 2, 0), shifted(about, px / 2, 0)];
      await fingers.slide(pair(fromPx), pair(toPx));
      await fingers.lift();
    },
    // Sent without waiting, so that a busy machine cannot stretch it into two taps.
    doubleTap: (at) => Promise.all([fingers.down(at), fingers.lift(), fingers.down(at), fingers.lift()]),
    async longPress(at) {
      await fingers.down(at);
      await pause(800);
      await fingers.lift();
    },
  };
  return fingers;
}
