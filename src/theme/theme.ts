import { createContext, use } from 'react';
import { PALETTES, type Palette, type ThemeName } from './palettes';

export const ThemeChoice = createContext<ThemeName>('dark');

export const useThemeName = () => use(ThemeChoice);
export const usePalette = (): Palette => PALETTES[useThemeName()];
