import { useRouter } from 'expo-router';

/** Falls back to Home when the screen was opened by a link and has no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
