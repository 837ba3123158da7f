// A Kalman filter's bookkeeping: a few quantities, each a best guess with its variance, and how their errors go together.

export type Belief<Name extends string> = {
  guess: Record<Name, number>;
  covariance: Record<Name, Record<Name, number>>;
};
/** A weighted sum of the quantities; those left out count for nothing. */
type Weights<Name extends string> = Partial<Record<Name, number>>;

const namesIn = <Name extends string>(record: Weights<Name>) => Object.keys(record) as Name[];

function each<Name extends string, Value>(like: Record<Name, number>, valueOf: (name: Name) => Value) {
  const values = {} as Record<Name, Value>;
  for (const name of namesIn(like)) values[name] = valueOf(name);
  return values;
}

function weighted<Name extends string>(values: Record<Name, number>, weights: Weights<Name>) {
  let sum = 0;
  for (const name of namesIn(weights)) sum += values[name] * (weights[name] as number);
  return sum;
}

/** Guesses whose errors have nothing to do with each other. */
export const believe = <Name extends string>(
  guess: Record<Name, number>,
  sd: Record<Name, number>,
): Belief<Name> => ({
  guess,
  covariance: each(guess, (row) => each(guess, (column) => (row === column ? sd[row] ** 2 : 0))),
});

const covarianceWith = <Name extends string>(belief: Belief<Name>, weights: Weights<Name>) =>
  each(belief.guess, (name) => weighted(belief.covariance[name], weights));

export const varianceOf = <Name extends string>(belief: Belief<Name>, weights: Weights<Name>) =>
  weighted(covarianceWith(belief, weights), weights);

/** A weighted sum was measured, and came out `surprise` above the guess. Each quantity takes its share of that. */
export function observe<Name extends string>(
  belief: Belief<Name>,
  weights: Weights<Name>,
  surprise: number,
  noiseVariance: number,
): Belief<Name> {
  const { guess, covariance } = belief;
  const shared = covarianceWith(belief, weights);
  const variance = weighted(shared, weights) + noiseVariance;
  return {
    guess: each(guess, (name) => guess[name] + (shared[name] * surprise) / variance),
    covariance: each(guess, (row) =>
      each(guess, (column) => covariance[row][column] - (shared[row] * shared[column]) / variance),
    ),
  };
}

/** The quantity becomes `kept` times itself, plus `added`, plus something unknown of this variance. */
type Change = { kept?: number; added?: number; variance: number };

export function evolve<Name extends string>(
  { guess, covariance }: Belief<Name>,
  changes: Partial<Record<Name, Change>>,
): Belief<Name> {
  const kept = each(guess, (name) => changes[name]?.kept ?? 1);
  return {
    guess: each(guess, (name) => kept[name] * guess[name] + (changes[name]?.added ?? 0)),
    covariance: each(guess, (row) =>
      each(guess, (column) => {
        const fresh = row === column ? (changes[row]?.variance ?? 0) : 0;
        return kept[row] * kept[column] * covariance[row][column] + fresh;
      }),
    ),
  };
}

/** The change in something that strays about `usual` by `sd`, once `memories` times its memory has passed. */
export function fading(usual: number, sd: number, memories: number): Required<Change> {
  const kept = Math.exp(-memories);
  return { kept, added: (1 - kept) * usual, variance: (1 - kept ** 2) * sd ** 2 };
}
