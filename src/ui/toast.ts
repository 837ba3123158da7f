import { create } from 'zustand';
import type { Tone } from '../theme/palettes';

type Toast = { text: string; tone: Tone; action?: { label: string; onPress: () => unknown } };

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

export const toast = (text: string, options: Partial<Omit<Toast, 'text'>> = {}) =>
  useToast.setState({ shown: { text, tone: 'good', ...options } });

export const dismissToast = () => useToast.setState({ shown: null });
