/** Five digits, as on the meter. */
export const HOURS_LIMITS = { least: 0, most: 99_999.9 };
