import { buildStore } from '@dev/api/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { StorePicker } from '@/components/stores/StorePicker';

import { api } from '../../support/api';
import { renderWithServices } from '../../support/render';

const riverside = buildStore();
const market = buildStore({ name: 'Damson Market', city: 'Köln', postcode: '50667' });

async function renderPicker(stores = [riverside, market]) {
  const onSelect = jest.fn();
  api.data.stores = stores;
  await renderWithServices(<StorePicker selectedStoreId={riverside.id} onSelect={onSelect} />);
  await screen.findAllByRole('radio');
  return onSelect;
}

const searchStores = (query) => fireEvent.changeText(screen.getByLabelText('Store, town or postcode'), query);

test('marks the selected store', async () => {
  await renderPicker();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Riverside/);
});

test.each(['market', 'koln', '506'])('finds a store by %j', async (query) => {
  await renderPicker();
  searchStores(query);
  expect(screen.getByRole('radio')).toHaveTextContent(/Damson Market/);
});

test.each([
  ['Damson Market', market.id],
  ['All stores', null],
])('reports the choice of %s', async (name, expectedId) => {
  const onSelect = await renderPicker();
  fireEvent.press(screen.getByText(name));
  expect(onSelect).toHaveBeenCalledWith(expectedId);
});

test('says when no store matches', async () => {
  await renderPicker();
  searchStores('Paris');
  expect(screen.getByText('No store found')).toBeOnTheScreen();
});

test('says how many stores a long list leaves out', async () => {
  await renderPicker(Array.from({ length: 100 }, () => buildStore()));
  expect(screen.getByText('Search to find 70 more')).toBeOnTheScreen();
});
