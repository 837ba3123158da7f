/** Without the spaces, dots and dashes that people group it with. */
export const bareMmsi = (typed: string) => typed.normalize('NFKC').replace(/[\s.-]/g, '');

export const isMmsi = (bare: string) => /^\d{9}$/.test(bare);

/** A ship's number opens with its country code, 201 to 775 (ITU-R M.585). */
export const isShipsMmsi = (bare: string) => /^[2-7]/.test(bare);
