import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { durations } from '@/theme/layout';

const renderThemed = (element) => render(element, { wrapper: ThemeProvider });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const getTitles = () =>
  screen.queryAllByRole('heading', { hidden: true }).map((heading) => heading.props.children);

function finishExit() {
  advanceTime(durations.medium);
  const hiddenModals = screen.UNSAFE_queryAllByType(Modal).filter((modal) => !modal.props.visible);
  hiddenModals.forEach((modal) => act(() => modal.props.onDismiss()));
}

function Siblings({ openTitle }) {
  return ['First', 'Second'].map((title) => (
    <Sheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()} />
  ));
}

function Nested({ isOuterOpen }) {
  return (
    <Sheet title="Outer" isOpen={isOuterOpen} onClose={jest.fn()}>
      <Sheet title="Inner" isOpen onClose={jest.fn()} />
    </Sheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the close button asks to close', () => {
  const onClose = jest.fn();
  renderThemed(<Sheet title="Sort" isOpen onClose={onClose} />);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Android back button asks to close', () => {
  const onClose = jest.fn();
  renderThemed(<Sheet title="Sort" isOpen onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps its last content while it closes', () => {
  renderThemed(
    <Sheet title="Offer" isOpen onClose={jest.fn()}>
      <Text>Strawberries</Text>
    </Sheet>,
  );
  screen.rerender(<Sheet title="Offer" isOpen={false} onClose={jest.fn()} />);
  expect(screen.getByText('Strawberries')).toBeOnTheScreen();
});

test('a sibling opens only after the previous sheet has gone', () => {
  renderThemed(<Siblings openTitle="First" />);
  screen.rerender(<Siblings openTitle="Second" />);
  expect(getTitles()).toEqual(['First']);
  finishExit();
  expect(getTitles()).toEqual(['Second']);
});

test('only iOS waits for the native dismissal before a sibling opens', () => {
  renderThemed(<Siblings openTitle="First" />);
  screen.rerender(<Siblings openTitle="Second" />);
  advanceTime(durations.medium + 100);
  expect(getTitles()).toEqual(Platform.OS === 'ios' ? [] : ['Second']);
});

test('a sibling opens even if the native dismissal is never reported', () => {
  renderThemed(<Siblings openTitle="First" />);
  screen.rerender(<Siblings openTitle="Second" />);
  advanceTime(durations.medium);
  advanceTime(1_000);
  expect(getTitles()).toEqual(['Second']);
});

test('a sheet reopened during its native dismissal opens again', () => {
  renderThemed(<Siblings openTitle="First" />);
  screen.rerender(<Siblings openTitle={null} />);
  advanceTime(durations.medium);
  screen.rerender(<Siblings openTitle="First" />);
  finishExit();
  expect(getTitles()).toEqual(['First']);
});

test('a sheet reopened during its exit stays open', () => {
  renderThemed(<Siblings openTitle="First" />);
  screen.rerender(<Siblings openTitle={null} />);
  screen.rerender(<Siblings openTitle="First" />);
  finishExit();
  expect(getTitles()).toEqual(['First']);
});

test('a nested sheet opens above its parent', () => {
  renderThemed(<Nested isOuterOpen />);
  expect(getTitles()).toEqual(['Outer', 'Inner']);
});

test('a nested sheet closes before its parent', () => {
  renderThemed(<Nested isOuterOpen />);
  screen.rerender(<Nested isOuterOpen={false} />);
  finishExit();
  expect(getTitles()).toEqual(['Outer']);
  finishExit();
  expect(getTitles()).toEqual([]);
});
