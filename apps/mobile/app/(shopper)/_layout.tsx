import { Stack } from 'expo-router';

import { MoveOfferSheet } from '@/components/lists/MoveOfferSheet';
import { RejectedWritesSheet } from '@/components/shell/RejectedWritesSheet';
import { ShopperEffects } from '@/components/shell/ShopperEffects';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useProfile } from '@/hooks/account/useProfile';

export { LayoutErrorBoundary as ErrorBoundary } from '@/components/ui/RouteErrorBoundary';

// A screen that a link opens on a cold start has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function ShopperLayout() {
  const profile = useProfile();
  if (!profile.data) {
    return (
      <Screen>
        <ResourceView resource={profile} skeleton={<SkeletonRows />}>
          {() => null}
        </ResourceView>
      </Screen>
    );
  }

  const { isSetupComplete } = profile.data;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSetupComplete}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSetupComplete}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
      <ShopperEffects isSetupComplete={isSetupComplete} />
      <RejectedWritesSheet />
      <MoveOfferSheet />
    </>
  );
}
