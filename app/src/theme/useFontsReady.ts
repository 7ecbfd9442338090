import mono from '@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf';
import { useFonts } from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import medium from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { FONT_FAMILIES } from './tokens';

/** A phone measures text once, so nothing is drawn until the fonts are in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    [FONT_FAMILIES[400]]: regular,
    [FONT_FAMILIES[500]]: medium,
    [FONT_FAMILIES[600]]: semiBold,
    [FONT_FAMILIES[700]]: bold,
    [FONT_FAMILIES.mono]: mono,
  });
  return loaded || error !== null;
}
