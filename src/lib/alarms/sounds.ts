/** The skipper chooses among these for dragging. */
export const ALARM_SOUNDS = ['foghorn', 'bell', 'klaxon'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

/** The rest never mean dragging: `warble` is GPS lost, `pips` the early warning, `chime` everything else. */
export const SOUNDS = [...ALARM_SOUNDS, 'warble', 'pips', 'chime'] as const;
export type Sound = (typeof SOUNDS)[number];
