import { believe, evolve, fading, observe, varianceOf } from '../../../src/lib/anchor/swing/belief';

const prior = believe({ a: 10, b: 20 }, { a: 3, b: 4 });

test('independent errors add as squares', () => {
  expect(varianceOf(prior, { a: 1, b: -1 })).toBe(25);
  expect(varianceOf(prior, { a: 2 })).toBe(36);
});

test('a measurement as good as the guess moves it half way and halves its variance', () => {
  const { guess, covariance } = observe(prior, { a: 1 }, 2, 9);
  expect(guess).toEqual({ a: 11, b: 20 });
  expect(covariance).toEqual({ a: { a: 4.5, b: 0 }, b: { a: 0, b: 16 } });
});

test('an exact sum is shared out by variance, and leaves no doubt of the sum', () => {
  const learned = observe(prior, { a: 1, b: 1 }, 25, 0);
  expect(learned.guess).toEqual({ a: 19, b: 36 });
  expect(varianceOf(learned, { a: 1, b: 1 })).toBeCloseTo(0, 9);
});

test('what strays is in the end back at its usual value and spread, tied to nothing', () => {
  const tied = observe(prior, { a: 1, b: 1 }, 25, 0);
  expect(evolve(tied, { a: fading(5, 2, 0) })).toEqual(tied);
  const { guess, covariance } = evolve(tied, { a: fading(5, 2, 50) });
  expect(guess).toEqual({ a: expect.closeTo(5), b: 36 });
  expect(covariance.a).toEqual({ a: expect.closeTo(4), b: expect.closeTo(0) });
});
