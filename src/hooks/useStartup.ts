import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/typography';
import { loadStoredData } from '@/stores/actions/loadStoredData';

interface Startup {
  status: 'pending' | 'error' | 'success';
  retry: () => void;
}

/** Loads the fonts and stored data behind the splash screen. */
export function useStartup(): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const storedData = useQuery({
    queryKey: ['storedData'],
    queryFn: () => loadStoredData().then(() => null),
    staleTime: Infinity,
  });

  // The system font replaces Inter if loading it fails.
  const status = areFontsLoaded || fontError ? storedData.status : 'pending';
  useEffect(() => {
    if (status !== 'pending') SplashScreen.hide();
  }, [status]);

  return { status, retry: () => void storedData.refetch() };
}
