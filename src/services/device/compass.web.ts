import type { WatchHeading } from './compass';

/** The browser build has no compass, so its card turns with the course over ground. */
export const watchHeading: WatchHeading = () => () => {};
