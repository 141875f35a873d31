import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { useFonts } from 'expo-font';
import { iconFont } from '../components/Icon';
import { fontFamilies } from './tokens';

/** Loads the bundled fonts. Also returns true after a failure, when the system font is used. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Lexend_400Regular,
    [fontFamilies.medium]: Lexend_500Medium,
    [fontFamilies.semibold]: Lexend_600SemiBold,
    [fontFamilies.bold]: Lexend_700Bold,
    ...iconFont,
  });
  return isLoaded || error !== null;
}
