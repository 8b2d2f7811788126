import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ui/ListCell';

test('a layout event from before a recycling reaches only the current handler', () => {
  const [earlierHandler, currentHandler] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={earlierHandler} />);
  const deliverPendingEvent = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);
  deliverPendingEvent('event');

  expect([earlierHandler.mock.calls, currentHandler.mock.calls]).toEqual([[], [['event']]]);
});
