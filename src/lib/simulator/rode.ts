export type Rode = {
  lengthM: number;
  /** In water: about 18 N a metre for 10 mm chain, and next to nothing for nylon. */
  weightNPerM: number;
  /** The load that would stretch it to twice its length. */
  stiffnessN: number;
};

export const CHAIN = { weightNPerM: 18, stiffnessN: 5e6 };
/** Three-strand nylon, which gives a tenth of its length in a gale. */
export const ROPE = { weightNPerM: 0.5, stiffnessN: 25e3 };

const SEABED_FRICTION = 0.8;

/**
 * A load lifts some of the rode into a catenary, and drags some more over the bottom. The rest lies still.
 * `reachM` is from the end of the still part to the bow.
 */
export function rodeUnderLoad(rode: Rode, loadN: number, heightM: number) {
  const sagM = Math.max(loadN, 1) / rode.weightNPerM;
  const liftedM = Math.sqrt(heightM * (heightM + 2 * sagM));
  const workingM = Math.min(rode.lengthM, liftedM + sagM / SEABED_FRICTION);
  const hangingM = sagM * Math.asinh(liftedM / sagM) + workingM - liftedM;
  const tautM = Math.sqrt(Math.max(0, workingM ** 2 - heightM ** 2));
  const stretchM = (workingM * loadN) / rode.stiffnessN;
  return { stillM: rode.lengthM - workingM, reachM: Math.max(0, Math.min(hangingM, tautM)) + stretchM };
}
