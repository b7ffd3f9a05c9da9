import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.navigate('Sections', { screen: 'Dashboard' });
}
