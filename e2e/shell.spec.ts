import { expect, test } from './support/app';

test('a second tab is told that the app is open elsewhere', async ({ app, context, url }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto(url);
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
});
