import { dropAnchor } from '../support/anchoring';
import { nextFix, screen, tap } from '../support/app';
import { loopsPlaying } from '../support/phone';

test('two fixes 50 m from the anchor play the chosen sound under a full-screen alert', async () => {
  await dropAnchor();
  await tap('Sound');
  await tap('Ship’s bell');
  await tap('Close');
  await tap('Home', 'tab');
  await nextFix({ metres: 50, bearing: 225 });
  expect(loopsPlaying()).toEqual([]);
  await nextFix({ metres: 50, bearing: 225 });
  expect(loopsPlaying()).toEqual(['bell']);
  expect(screen.getByText('Anchor dragging')).toBeTruthy();
  expect(screen.getByText('11 m outside the circle, to the SW')).toBeTruthy();
  await tap('Silence 60 s');
  expect(loopsPlaying()).toEqual([]);
});
