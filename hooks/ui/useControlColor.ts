import { createContext, useContext } from 'react';
import { useTheme } from './useTheme';

/** The surface that a control is drawn on. Cards and sheets provide "card". */
export const SurfaceContext = createContext<'background' | 'card'>('background');

/** Returns the fill that separates a neutral control from its surface. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(SurfaceContext) === 'card' ? colors.raised : colors.card;
}
