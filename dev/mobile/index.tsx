import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { createDevelopmentAdapters } from './adapters';
import { getDevelopmentApiUrl } from './apiUrl';
import { DeveloperPanel } from './panel/DeveloperPanel';

declare global {
  interface Window {
    /** Lets the screenshot command change the text size without a reload. */
    preferencesStore: typeof usePreferencesStore;
  }
}
window.preferencesStore = usePreferencesStore;

const adapters = createDevelopmentAdapters(getDevelopmentApiUrl());

function DevelopmentApp() {
  return (
    <Root adapters={adapters}>
      <DeveloperPanel />
    </Root>
  );
}

registerRootComponent(DevelopmentApp);
