import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';

import { api } from '../../support/api';
import { renderWithServices } from '../../support/render';

test.each([
  ['/media/a.webp', `${api.url}/media/a.webp`],
  ['https://images.damson.test/a.webp', 'https://images.damson.test/a.webp'],
])('loads %s from %s', async (url, uri) => {
  await renderWithServices(<RemoteImage url={url} style={{}} />);
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri });
});

test('shows the placeholder after a failed load', async () => {
  await renderWithServices(<RemoteImage url="/media/a.webp" style={{}} />);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('image-outline');
});
