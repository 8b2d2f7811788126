import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { launchServices } from '@/__tests__/support/services';

test.each([
  ['background', false],
  ['inactive', true],
  ['active', true],
] as const)('a launch in app state %s sets the focus to %s', async (appState, expected) => {
  AppState.currentState = appState;
  await launchServices();
  expect(focusManager.isFocused()).toBe(expected);
});
