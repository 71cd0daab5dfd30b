import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '../constants/typography';
import { loadStoredData } from '../services/persistence';
import { useAppDispatch, useAppSelector } from './useStore';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Poppins_400Regular,
  [FONT_FAMILIES.medium]: Poppins_500Medium,
  [FONT_FAMILIES.semibold]: Poppins_600SemiBold,
  [FONT_FAMILIES.bold]: Poppins_700Bold,
  ...Ionicons.font,
};

/** Loads fonts and saved data behind the splash screen. True once both have settled. */
export function useStartup(): boolean {
  const dispatch = useAppDispatch();
  const isDataLoaded = useAppSelector((state) => state.storage.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isDataLoaded) void dispatch(loadStoredData());
  }, [dispatch, isDataLoaded]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
