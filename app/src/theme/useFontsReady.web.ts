import mono from '@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf';
import { FontDisplay, useFonts } from 'expo-font';
import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import medium from 'pretendard/dist/web/static/woff2-subset/Pretendard-Medium.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import semiBold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';
import { FONT_FAMILIES } from './tokens';

const display = FontDisplay.SWAP;

/** A browser draws at once in the system's font, which also supplies the rare syllables outside the subset. */
export function useFontsReady(): boolean {
  useFonts({
    [FONT_FAMILIES[400]]: { uri: regular, display },
    [FONT_FAMILIES[500]]: { uri: medium, display },
    [FONT_FAMILIES[600]]: { uri: semiBold, display },
    [FONT_FAMILIES[700]]: { uri: bold, display },
    [FONT_FAMILIES.mono]: { uri: mono, display },
  });
  return true;
}
