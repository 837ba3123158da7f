import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { startPassage } from './support/logbook';

test('check 5: offline, Log now adds position, COG and SOG, and the passage exports', async ({
  app,
  page,
}) => {
  await app.open();
  await startPassage(app);
  await app.nextFix({ from: { lat: 47.999999, lon: -0.5 }, speed: 3.09, heading: 245 });
  await app.sees('48°00.000′N 000°30.000′W');
  await app.tap('Log now');
  await expect(
    page.getByRole('button', { name: /48°00.000′N 000°30.000′W COG 245° · SOG 6.0 kn/ }),
  ).toBeVisible();

  const download = page.waitForEvent('download');
  await app.tap('Export CSV');
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeff"Time \(UTC\)"/);
  expect(csv).toContain('47.999999,-0.5,"48°00.000′N 000°30.000′W",5,245,6,,,"Brest","A Coruña","Maëlle",');
});

test.describe(() => {
  // So that the test can set the zone, and then change it.
  test.use({ timezoneId: ({}, use) => use(undefined) });

  test('entries keep their day and time when the phone changes zone', async ({ app, page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Paris' });
    await app.open({ time: '2027-06-12T22:30:00Z' });
    await startPassage(app);
    await app.tap('Log now');
    await app.sees('1 entry');

    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await app.restart();
    await app.tab('Logbook');
    await page.getByText('Brest to A Coruña').click();
    await app.tap('Log now');
    await expect(page.getByTestId('log')).toContainText(
      /Sun 13 Jun 2027.*00:30UTC\+2.*Sat 12 Jun 2027.*18:3\dUTC-4/,
    );
  });
});
