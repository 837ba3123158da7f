import type { Ref } from 'react';
import type { ChartEvents, Scene } from './scene';
import type { Size, Viewpoint } from './viewpoint';

export const GLIDE_MS = 280;

export type Steerable = { goTo: (view: Viewpoint, glide: boolean) => void };

/** What the chart gives either renderer. The view lives in the chart, so that one can take over from the other. */
export type RendererProps = Required<Omit<ChartEvents, 'onRegionChange'>> & {
  ref?: Ref<Steerable>;
  scene: Scene;
  size: Size;
  /** The last view reported: the renderer opens on it, and afterwards moves only by gesture or `goTo`. */
  view: Viewpoint;
  /** The skipper has taken hold of the chart. */
  onTaken: () => void;
  /** Now and then while the view moves, and always when it comes to rest. */
  onView: (view: Viewpoint, atRest: boolean) => void;
};

/** Leave to mount Google's map. It opens behind our own plot, which gives way only once it has `loaded`. */
export type GoogleMount = { gridUrl: string | null; loaded: boolean; onLoaded: () => void };
export type GoogleChoice = { mount?: GoogleMount; onSwitch: () => unknown };
