import { createContext, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';

export type Field = ComponentRef<typeof View> | null;

/** Where a field tells the scrolling area round it that it has the keyboard. */
export const FocusedField = createContext<RefObject<Field> | null>(null);
