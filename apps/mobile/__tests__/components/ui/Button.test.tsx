import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { ThemeProvider } from '@/contexts/ThemeContext';

const renderButton = (props) =>
  render(<Button label="Redeem" onPress={jest.fn()} {...props} />, { wrapper: ThemeProvider });

test.each([
  ['enabled', {}, 1],
  ['pending', { isPending: true }, 0],
  ['disabled', { disabledReason: '50 points to go' }, 0],
])('a press on a button that is %s', (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  renderButton({ onPress, ...props });
  fireEvent.press(screen.getByRole('button', { name: 'Redeem' }));
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('a disabled button shows its reason', () => {
  renderButton({ disabledReason: '50 points to go' });
  expect(screen.getByText('50 points to go')).toBeOnTheScreen();
});
