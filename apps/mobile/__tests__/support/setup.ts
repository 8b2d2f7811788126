import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

failOnConsole({
  // Responses, storage reads and animation frames arrive between two awaits at a time that no test controls.
  silenceMessage: (message) => message.includes('was not wrapped in act('),
});
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());
