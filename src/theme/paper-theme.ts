import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palette';
import { REGULAR } from './type-scale';

function paperTheme(base: MD3Theme, palette: Palette) {
  const { page, raised, text, quiet, tooStrong } = palette;
  return {
    ...base,
    palette,
    fonts: configureFonts({
      config: { fontFamily: REGULAR, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: text,
      onPrimary: page,
      background: page,
      onBackground: text,
      surface: page,
      onSurface: text,
      surfaceVariant: quiet.tint,
      onSurfaceVariant: quiet.text,
      outline: quiet.fill,
      outlineVariant: palette.rule,
      error: tooStrong.text,
      backdrop: palette.scrim,
      elevation: { ...base.colors.elevation, level3: raised },
    },
  };
}

export const LIGHT_THEME = paperTheme(MD3LightTheme, LIGHT);
export const DARK_THEME = paperTheme(MD3DarkTheme, DARK);

export function usePalette(): Palette {
  return useTheme<typeof LIGHT_THEME>().palette;
}
