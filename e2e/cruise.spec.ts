import { expect, test } from './support/app';
import { LEGS, openModule, starting } from './support/cruise';

test('a whole cruise, with the app restarted after each leg', async ({ app, page }) => {
  await app.open();
  for (const leg of Object.values(LEGS)) {
    await leg(app, async () => {});
    await app.restart();
  }
  await app.nextFix({ metres: 80, bearing: 90 });
  await app.sees('Anchor: Holding, 10 m of 39 m');
  await app.sees('0 overdue');
  await openModule(app, 'Past anchorages');
  await expect(page.getByRole('button', { name: /furthest 52 m/ })).toHaveCount(1);
  await openModule(app, 'Tracks');
  await app.sees(/0\.[1-9]\d? NM/);
  await app.tab('Logbook');
  await app.tap(starting('Brest to A Coruña'));
  await app.sees(/^Incident ended after/);
  await app.sees('2 entries');
});
