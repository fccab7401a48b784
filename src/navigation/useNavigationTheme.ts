import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from '@/theme/useColors';

/** Sets the colour that shows behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const { background } = useColors();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}
