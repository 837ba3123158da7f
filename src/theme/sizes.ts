export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER = { control: 12, readout: 14, card: 16, sheet: 20, round: 999 } as const;

export const TOUCH_DP = 48;
export const HEADER_DP = 60;
/** Every header leaves this much free on its right. */
export const MOB_WIDTH_DP = 76;
/** Lines longer than this are hard to read on a tablet. */
export const COLUMN_DP = 680;
/** Numerals and tab labels sit in fixed rows, so they follow the text size setting only this far. */
export const FIXED_ROW_FONT_SCALE = 1.2;
export const PRESSED_OPACITY = 0.65;
