import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Preferences } from '@goodcheck/client/core/preferences';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useMemo, useState, type PropsWithChildren } from 'react';
import { Dimensions, useColorScheme, useWindowDimensions, View } from 'react-native';
import { palettes, type Palette } from './tokens';

const WIDE_FROM = 900;
const COMPACT_BELOW = { width: 350, height: 640 };
/** In points of text at its usual size. */
const CROWDED_BELOW = 295;

interface Theme {
  colours: Palette;
  dark: boolean;
  /** A rugged screen, or a phone on its side. */
  small: boolean;
  /** Large text leaves a line few words, so decoration gives way and neighbours stack. */
  crowded: boolean;
  /** A small screen, large text, or the user's choice. */
  compact: boolean;
  /** Room for the radio beside another screen. */
  wide: boolean;
}

const ThemeContext = createContext<Theme>({
  colours: palettes.dark,
  dark: true,
  small: false,
  crowded: false,
  compact: false,
  wide: false,
});

export const useTheme = (): Theme => use(ThemeContext);

export function ThemeProvider({
  theme,
  layout,
  children,
}: PropsWithChildren<Pick<Preferences, 'theme' | 'layout'>>) {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Lexend_600SemiBold,
    ...Ionicons.font,
  });
  const system = useColorScheme();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  // Measured, since the window of a phone's browser shrinks whenever the keyboard opens.
  const [{ width, height }, setSize] = useState<typeof COMPACT_BELOW>(Dimensions.get('window'));
  const dark = (theme === 'system' ? system : theme) !== 'light';
  const small = width < COMPACT_BELOW.width || height < COMPACT_BELOW.height;
  const crowded = width < CROWDED_BELOW * fontScale;
  const compact = layout === 'compact' || small || height < COMPACT_BELOW.height * fontScale;
  const wide = width >= WIDE_FROM;
  const value = useMemo(
    () => ({ colours: palettes[dark ? 'dark' : 'light'], dark, small, crowded, compact, wide }),
    [dark, small, crowded, compact, wide],
  );

  return (
    <ThemeContext value={value}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={{ flex: 1, backgroundColor: value.colours.page }}
      >
        {(fontsLoaded || fontError) && children}
      </View>
    </ThemeContext>
  );
}
