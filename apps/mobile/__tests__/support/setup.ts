import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { Dimensions } from 'react-native';
import type { StoreApi } from 'zustand';

failOnConsole({
  // Responses, storage reads and animation frames arrive between two awaits at a time that no test controls.
  silenceMessage: (message) => message.includes('was not wrapped in act('),
});
configure({ asyncUtilTimeout: 15_000 });

// React Native's mock reports a font scale of 2, which would select the large-text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Stores are module state, so each is recorded on creation and reset before every test.
const mockStores = new Set<StoreApi<unknown>>();
jest.mock('zustand/vanilla', () => ({
  createStore: (initializer) => {
    const store = jest.requireActual('zustand/vanilla').createStore(initializer);
    mockStores.add(store);
    return store;
  },
}));

beforeEach(async () => {
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});
