import { expect, test } from './support/app';
import { openModule } from './support/cruise';

test.use({ timezoneId: 'UTC' });

async function enterReading(app, pressure, time) {
  await app.tap('Enter a reading');
  await app.type('Pressure', pressure);
  await app.type('Time', time);
  await app.tap('Save');
}

/** Notes the title of each notification that the page shows. */
async function watchNotifications(page) {
  const titles = [];
  await page.exposeFunction('notified', (title) => titles.push(title));
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.notified(title);
      }
      close() {}
    };
  });
  return titles;
}

test('check 8: the 10-minute timer notifies and rings, and an answer starts it again', async ({
  app,
  page,
}) => {
  const notified = await watchNotifications(page);
  await app.open();
  await openModule(app, 'Watch timer');
  await app.tap('10 min', 'radio');
  await app.tap('Start');
  await app.sees('Rings at 18:10');

  await page.clock.fastForward('09:00');
  await app.restart();
  await openModule(app, 'Watch timer');
  await app.sees('Rings at 18:10');
  expect([notified, await app.sounding()]).toEqual([[], null]);

  await page.clock.fastForward('01:00');
  await expect(page.getByRole('alertdialog')).toContainText('Watch timer');
  await expect.poll(app.sounding).toBe('chime');
  await expect.poll(() => notified).toContain('Watch timer');

  await app.tap('Acknowledge');
  await app.sees('Rings at 18:20');
  await expect.poll(app.sounding).toBeNull();
});

test('check 9: 1015 and then 1011 hPa three hours apart show the storm banner', async ({ app, page }) => {
  const notified = await watchNotifications(page);
  await app.open();
  await openModule(app, 'Barometer');
  await app.sees('No pressure sensor');
  await enterReading(app, '1015', '15:00');
  await app.sees('The trend needs two readings 3 h apart.');
  await expect(page.getByText('Storm warning', { exact: true })).toHaveCount(0);

  await enterReading(app, '1011', '18:00');
  await app.sees('Pressure fell 4.0 hPa between 15:00 and 18:00.');
  await app.sees('Falling quickly');
  await expect(page.getByRole('slider', { name: 'Pressure over the last 12 h' })).toBeVisible();

  await app.restart();
  await app.sees(/^Storm warning$/);
  await app.sees('1011.0 hPa');
  expect(notified).toEqual(['Storm warning']);
});
