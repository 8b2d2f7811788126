import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  interface Window {
    /** Playwright sets this before the page loads. */
    apiUrlOverride?: string;
  }
}

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The development API runs on the machine that serves the bundle. */
export function getDevelopmentApiUrl(): string {
  if (Platform.OS === 'web') return window.apiUrlOverride ?? `http://${window.location.hostname}:${API_PORT}`;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${API_PORT}`;
}
