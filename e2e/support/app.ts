import { test as base, expect } from '@playwright/test';
import { join } from 'node:path';
import { serveWeb } from '../../scripts/support/serve.mjs';
import { pointAt } from '../../src/lib/geo/sphere';

export { expect };
export const ANCHORAGE = { lat: 47.5, lon: -2.9 };

/** Runs in the page. Winding the clock past a database call in flight would look to the app like a hung disk. */
function trackDatabaseCalls() {
  let inFlight = 0;
  const answers = new EventTarget();
  window.Worker = class extends Worker {
    constructor(...given) {
      super(...given);
      this.addEventListener('message', () => {
        inFlight -= 1;
        answers.dispatchEvent(new Event('answer'));
      });
    }
    postMessage(...message) {
      inFlight += 1;
      super.postMessage(...message);
    }
  };
  window.databaseIdle = async () => {
    const { port1, port2 } = new MessageChannel();
    do {
      if (inFlight > 0) await new Promise((done) => answers.addEventListener('answer', done, { once: true }));
      // An answer may lead straight to the next call.
      port2.postMessage(null);
      await new Promise((done) => (port1.onmessage = done));
    } while (inFlight > 0);
  };
}

/** Cuts the browser's network, and hands it the app's own files from disk, as a phone has them. */
async function goOffline(context, url) {
  await context.route(`${url}/**`, (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({ path: join('dist', path === '/' ? 'index.html' : path) });
  });
  await context.setOffline(true);
}

function appOn(page, gps, url) {
  const app = {
    /** Opens the app with these settings, on a clock that the test can wind on. */
    async open({ settings = {}, time = '2027-06-12T18:00:00Z', realClock = false } = {}) {
      if (!realClock) await page.clock.install({ time });
      await page.addInitScript((stored) => {
        if (location.href === 'about:blank') return;
        for (const [name, value] of Object.entries(stored))
          localStorage[`settings.${name}`] ??= JSON.stringify(value);
      }, settings);
      await page.addInitScript(trackDatabaseCalls);
      await page.goto(url);
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    /** Winds the clock on, in milliseconds or as 'mm:ss'. */
    async wind(span) {
      await page.evaluate(() => window.databaseIdle());
      await page.clock.fastForward(span);
    },
    async restart() {
      await page.evaluate(() => window.databaseIdle());
      await page.reload();
      // Hidden from screen readers while an incident covers it.
      await expect(page.getByRole('tablist', { includeHidden: true })).toBeVisible();
    },
    /** Taps the topmost control with this name. */
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    tab: (name) => app.tap(name, 'tab'),
    closeSheet: () =>
      page.getByRole('dialog').last().getByRole('button', { name: 'Close', exact: true }).click(),
    type: (label, text) => page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    sees: (text) => expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible(),
    /** Puts the boat `metres` from `from` on `bearing`. Speed is in m/s. */
    async moveTo({ from = ANCHORAGE, metres = 0, bearing = 0, accuracy = 5, ...motion } = {}) {
      const { lat, lon } = pointAt(from, bearing, metres);
      await gps.send('Emulation.setGeolocationOverride', {
        latitude: lat,
        longitude: lon,
        accuracy,
        ...motion,
      });
    },
    /** Moves the boat, winds the clock on 5 s, and waits until the browser has answered the app. */
    async nextFix(where) {
      await app.moveTo(where);
      await app.wind(5000);
      await page.evaluate(() => new Promise((done) => navigator.geolocation.getCurrentPosition(done, done)));
    },
    /** The name of the sound that is looping, or null. */
    sounding: () =>
      page.evaluate(() => {
        const audio = document.querySelector('audio');
        return audio.paused ? null : /(\w+)\.\w+\.wav$/.exec(audio.src)[1];
      }),
  };
  return app;
}

export const test = base.extend({
  url: [
    async ({}, use) => {
      const server = await serveWeb();
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  /** For the tests that fetch tiles, and for timings. */
  online: [false, { option: true }],
  /** Fails any test in which the page throws, or asks for anything beyond this machine. */
  async app({ page, context, url, online }, use) {
    if (!online) await goOffline(context, url);
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    // React reports here what an error boundary has caught.
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && /^\w*Error\b/.test(message.text()) && faults.push(message.text()),
    );
    context.on(
      'request',
      (request) => /^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url()) && faults.push(request.url()),
    );
    await context.grantPermissions(['geolocation', 'notifications']);
    const app = appOn(page, await context.newCDPSession(page), url);
    await app.moveTo();
    await use(app);
    expect(faults).toEqual([]);
  },
});
