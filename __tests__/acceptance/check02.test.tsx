import { openAnchorTab, typeTackle } from '../support/anchoring';
import { screen } from '../support/app';

test('rode 30, depth 5, bow 1, length 10 and margin 0 show a radius of 39.4 m', async () => {
  await openAnchorTab();
  await typeTackle();
  expect(screen.getByText('39.4 m')).toBeTruthy();
  expect(screen.getByText('29.4 m reach + 10.0 m boat + 0.0 m margin')).toBeTruthy();
});
