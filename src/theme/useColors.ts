import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByIdentity } from '../domain/memoize';
import { LIGHT_COLORS, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Creates a hook that returns the style sheet for the current theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
