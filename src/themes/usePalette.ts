import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(DARK_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that returns the styles, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
