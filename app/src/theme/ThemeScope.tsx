import { vars } from 'nativewind';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES } from './tokens';
import type { Palette, Scheme } from './tokens';

const channels = (hex: string): string =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const variablesOf = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])));

const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

/** Colour values, for what takes no class name: drawings, placeholders and native controls. */
export const usePalette = (): Palette => PALETTES[useScheme()];

/** Fills its parent and colours everything inside. Capture stays dark in `<ThemeScope scheme="dark">`. */
export function ThemeScope({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
