import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import { useFonts } from 'expo-font';

/** True once the typeface has loaded, or has failed to and the system's will stand in. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({
    'PublicSans-Regular': PublicSans_400Regular,
    'PublicSans-SemiBold': PublicSans_600SemiBold,
    'PublicSans-Bold': PublicSans_700Bold,
  });
  return loaded || error !== null;
}
