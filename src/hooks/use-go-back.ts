import { useNavigation, useRouter } from 'expo-router';

/** Goes back a screen, or to the drum where a link opened this one with nothing behind it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return () => {
    // The second half of a double tap comes when this screen has already gone.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
