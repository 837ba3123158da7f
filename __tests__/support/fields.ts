// Kinds of field, with what each must say to each kind of bad input.

export const BAD = {
  empty: '  ',
  huge: '9'.repeat(6000),
  negative: '-200',
  pasted: 'Wind SW 5 to 7,\n\toccasionally gale 8 later. '.repeat(150),
  emoji: '⛵🌊',
  quotes: `5' 6"`,
};

/** Must be kept to the letter, wherever words are wanted. */
export const ODD = `L'"Œil" ⛵'); DROP TABLE tracks; -- {{name}} $& %s \\ <b>`;

export const REQUIRED = 'Fill this in.';
export const everyKind = (message) => Object.fromEntries(Object.keys(BAD).map((kind) => [kind, message]));

// A field is `{ good, refuses }`. A kind that `refuses` leaves out is one that the field may take.
export const optional = ({ good, refuses: { empty: _, ...refuses } }) => ({ good, refuses });
export const shaped = (good, message) => ({ good, refuses: everyKind(message) });
export const words = (limit = 120, good = ODD) => {
  const tooLong = `Keep it to ${limit} characters.`;
  return { good, refuses: { empty: REQUIRED, huge: tooLong, pasted: tooLong } };
};
export const number = (good, more) => ({
  good,
  refuses: {
    ...everyKind('Type a number, such as'),
    empty: REQUIRED,
    huge: /^Must be .+ or less/,
    negative: /^Must be (greater than|.+ or more)/,
    ...more,
  },
});
export const day = (good) => ({ good, refuses: { ...everyKind('Type a date from'), empty: REQUIRED } });
export const note = optional(words(5000));
