import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '@/services/adapters';

const MAXIMUM_LEVEL = 1;

/** Android overrides the level for the app's window only. Removing the override keeps auto-brightness on. */
const windowBrightness: Brightness = {
  maximize: () => setBrightnessAsync(MAXIMUM_LEVEL),
  restore: () => restoreSystemBrightnessAsync(),
};

/** iOS changes the level of the whole screen, so the app has to remember the previous one. */
function createScreenBrightness(): Brightness {
  let previousLevel: number | null = null;
  return {
    async maximize() {
      previousLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(MAXIMUM_LEVEL);
    },
    async restore() {
      if (previousLevel === null) return;
      await setBrightnessAsync(previousLevel);
      previousLevel = null;
    },
  };
}

/** Runs calls in order: a `restore` that finished before a pending `maximize` would leave the screen at maximum. */
export function createDeviceBrightness(): Brightness {
  const brightness = Platform.OS === 'android' ? windowBrightness : createScreenBrightness();
  let lastCall = Promise.resolve();

  function enqueueCall(call: () => Promise<void>): Promise<void> {
    lastCall = lastCall.then(call, call);
    return lastCall;
  }

  return {
    maximize: () => enqueueCall(() => brightness.maximize()),
    restore: () => enqueueCall(() => brightness.restore()),
  };
}
