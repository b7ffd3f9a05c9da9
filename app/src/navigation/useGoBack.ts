import { useNavigation } from '@react-navigation/native';
import type { SectionName } from './types.ts';

/** Returns a function that closes the screen. One that was opened by its URL leads to `screen`. */
export function useGoBack(screen: SectionName): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.navigate('Sections', { screen });
}
