import { useRouter } from 'expo-router';

/** Goes back a screen, or to the drum where a link opened this one with nothing behind it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
