import { Stack } from 'expo-router';

import { NavigationTheme } from '@/components/shell/NavigationTheme';
import { RouteErrorBoundary } from '@/components/ui/RouteErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionStore } from '@/stores/sessionStore';

export const unstable_settings = { screenErrorBoundary: RouteErrorBoundary };

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  return (
    <NavigationTheme>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(shopper)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </NavigationTheme>
  );
}
