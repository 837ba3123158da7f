import type { Duty } from '../duty';
import { settings } from '../settings';
import { rescheduleTimer } from './commands';
import { restoreDial } from './state';

settings.subscribe((now, before) => now.timerSound !== before.timerSound && void rescheduleTimer());

export const timerDuty: Duty = { restore: restoreDial };
