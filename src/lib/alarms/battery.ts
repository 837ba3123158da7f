export type Charge = { percent: number; plugged: boolean };

/** Unplugged: a notice at the first, and an alarm at each of the others. */
const WARNING_PERCENTS = [20, 10, 5];

/** How many of the warning levels the battery has fallen to. */
export const batteryStage = ({ percent, plugged }: Charge) =>
  plugged ? 0 : WARNING_PERCENTS.filter((level) => percent <= level).length;

/** What is due when the skipper has been told of `toldStage`. Only the charger starts the count again. */
export function batteryWarning(toldStage: number, charge: Charge): 'notice' | 'alarm' | 'over' | null {
  if (charge.plugged) return toldStage > 0 ? 'over' : null;
  const stage = batteryStage(charge);
  if (stage <= toldStage) return null;
  return stage === 1 ? 'notice' : 'alarm';
}
