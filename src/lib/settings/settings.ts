import * as z from 'zod/mini';
import { ALARM_SOUNDS } from '../alarms/sounds';

const flag = (usual: boolean) => z.catch(z.boolean(), usual);

/** A missing or unreadable setting takes its default, and spoils no other. */
export const settingsSchema = z.object({
  dayTheme: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
  nightMode: flag(false),
  units: z.catch(z.object({ length: z.enum(['m', 'ft']), pressure: z.enum(['hPa', 'inHg']) }), {
    length: 'm',
    pressure: 'hPa',
  }),
  disclaimerSeen: flag(false),

  alarmSound: z.catch(z.enum(ALARM_SOUNDS), 'foghorn'),
  earlyWarning: flag(true),
  ignoreJumps: flag(false),
  lastTackle: z.catch(
    z.nullable(
      z.object({
        rodeM: z.number(),
        depthM: z.number(),
        bowHeightM: z.number(),
        lengthM: z.number(),
        marginM: z.number(),
      }),
    ),
    null,
  ),

  googleChart: flag(true),
  layers: z.catch(z.object({ seamarks: z.boolean(), bathymetry: z.boolean(), satellite: z.boolean() }), {
    seamarks: true,
    bathymetry: true,
    satellite: true,
  }),

  favouritePortId: z.catch(z.nullable(z.string()), null),
  tidesInUtc: flag(false),

  stormDropHpa: z.catch(z.number().check(z.positive()), 3),
  stormWatch: flag(false),
  timerSound: z.catch(z.enum(['chime', ...ALARM_SOUNDS]), 'chime'),
  safetyZone: z.catch(z.enum(['basic', 'coastal', 'offshore', 'ocean']), 'basic'),
});

export type Settings = z.output<typeof settingsSchema>;
