import { expect, test } from './support/app';
import { MOB } from './support/logbook';

test.use({ viewport: { width: 360, height: 640 } });

test('check 11: MOB locks the position, follows the boat and names her in the MAYDAY card', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('More');
  await page.getByRole('button', { name: /^Boat profile/ }).click();
  await app.type('Boat name', 'Étoile');
  await app.type('Length (m)', '10');
  await app.type('Bow height (m)', '1');
  await app.type('Persons aboard', '4');
  await app.tap('Save');

  await app.tap(MOB);
  const incident = page.getByRole('dialog', { name: 'Man overboard' });
  await app.nextFix({ metres: 40, bearing: 90 });
  await expect(incident.getByLabel('Distance 40 m')).toBeInViewport({ ratio: 1 });
  await expect(incident.getByLabel('Bearing 270° true')).toBeInViewport({ ratio: 1 });
  await app.nextFix({ metres: 120, bearing: 200, speed: 3, heading: 180 });
  await expect(incident.getByLabel('Distance 120 m')).toBeVisible();
  await expect(incident.getByLabel('Bearing 020° true')).toBeVisible();
  await expect(incident.getByTestId('compass-card')).toHaveAttribute('style', /rotate\(-?180deg\)/);

  await app.restart();
  await expect(incident.getByText('47°30.000′N 002°54.000′W')).toBeInViewport({ ratio: 1 });
  await app.tap('MAYDAY call');
  await expect(incident.getByText('THIS IS Étoile, Étoile, Étoile')).toBeInViewport();

  await app.tap('Back to the compass');
  await app.tap('End incident');
  await app.tap('End and save to the log');
  await app.tab('Logbook');
  await page.getByText('Other entries').click();
  await app.sees(/^Incident ended after/);
});
