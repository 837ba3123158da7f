import { customAlphabet } from 'nanoid/non-secure';

/** Lower case and digits only, so that an id is also a safe file name. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
