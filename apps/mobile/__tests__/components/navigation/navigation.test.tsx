import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../support/api';
import { renderApp } from '../../support/render';

jest.mock('@/components/offers/OffersHeader', () => ({
  OffersHeader: () => {
    throw new Error('render failed');
  },
}));

describe('a crashed tab', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  test('leaves the tab bar working', async () => {
    await renderApp('/offers');
    await screen.findByText('Something went wrong');
    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
    expect(await screen.findByText('Hello, Mara')).toBeOnTheScreen();
  });

  test('is reported', async () => {
    const { adapters } = await renderApp('/');
    const reportError = jest.spyOn(adapters.crashReporter, 'reportError');
    fireEvent.press(await screen.findByRole('tab', { name: 'Offers' }));
    await screen.findByText('Something went wrong');
    expect(reportError).toHaveBeenCalledWith(new Error('render failed'));
  });
});

test('a layout that a malformed response crashed recovers with the next response', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  api.data.campaigns = [null];
  await renderApp('/');
  await screen.findByText('Something went wrong');
  api.data.campaigns = [];

  await waitFor(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Hello, Mara')).toBeOnTheScreen();
  });
});

test('an unknown link leads to Home', async () => {
  await renderApp('/no-such-page');
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(await screen.findByText('Hello, Mara')).toBeOnTheScreen();
});
