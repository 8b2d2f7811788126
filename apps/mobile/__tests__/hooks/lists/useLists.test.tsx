import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { useLists } from '@/hooks/lists/useLists';
import { createListActions } from '@/services/sync/listActions';

function ListNames() {
  return useLists().data?.map(({ id, name }) => <Text key={id}>{name}</Text>);
}

test('shows a list that is created before any fetch has succeeded', async () => {
  api.failRoute('*', 'network');
  const { services } = await renderWithServices(<ListNames />);

  act(() => void createListActions(services.writeQueue).createList('Party'));

  expect(screen.getByText('Party')).toBeOnTheScreen();
});
