import type { ComponentType } from 'react';

/** A subject's screens by route name. Each file in `routes/` also adds its names to `RootParamList`. */
export type Routes = { [Name in keyof ReactNavigation.RootParamList]?: ComponentType<never> | ComponentType };
