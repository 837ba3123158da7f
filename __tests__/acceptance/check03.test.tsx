import { openAnchorTab, typeTackle } from '../support/anchoring';
import { nextFix, screen, tap } from '../support/app';

test('rode 5 and depth 5 are refused, and the watch will not start', async () => {
  await openAnchorTab();
  await typeTackle({ Rode: '5' });
  expect(screen.getByText('Rode too short for depth.')).toBeTruthy();
  await tap('Drop anchor here');
  await tap('Start the watch');
  await nextFix();
  expect(screen.getByText(/Not watching yet/)).toBeTruthy();
  expect(screen.queryByText('Raise anchor')).toBeNull();
});
