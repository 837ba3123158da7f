export type Rode = {
  lengthM: number;
  /** In water: about 18 N a metre for 10 mm chain, and next to nothing for nylon. */
  weightNPerM: number;
  /** The share of its length that it gives under `GALE_MS` of wind, since a bigger boat has a stouter rode. */
  galeStretch: number;
};

export const GALE_MS = 20;
export const CHAIN = { weightNPerM: 18, galeStretch: 0 };
export const NYLON = { weightNPerM: 0.5, galeStretch: 0.1 };

const SEABED_FRICTION = 0.8;

/**
 * A load lifts some of the rode into a catenary, and drags some more over the bottom. The rest lies still.
 * `reachM` is from the end of the still part to the bow.
 */
export function rodeUnderLoad(rode: Rode, loadN: number, galeLoadN: number, heightM: number) {
  const sagM = Math.max(loadN, 1) / rode.weightNPerM;
  const liftedM = Math.sqrt(heightM * (heightM + 2 * sagM));
  const workingM = Math.min(rode.lengthM, liftedM + sagM / SEABED_FRICTION);
  const hangingM = sagM * Math.asinh(liftedM / sagM) + workingM - liftedM;
  const tautM = Math.sqrt(Math.max(0, workingM ** 2 - heightM ** 2));
  // Laid rope gives easily at first and stiffens as the strands bed in.
  const stretchM = workingM * rode.galeStretch * Math.sqrt(loadN / galeLoadN);
  return { stillM: rode.lengthM - workingM, reachM: Math.max(0, Math.min(hangingM, tautM)) + stretchM };
}
