import { act, render, screen } from '@testing-library/react-native';

import { LoadingState } from './LoadingState';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows no spinner before 400 ms', () => {
  render(<LoadingState skeleton="rows" />);

  act(() => jest.advanceTimersByTime(399));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows the spinner at 400 ms', () => {
  render(<LoadingState skeleton="rows" />);

  act(() => jest.advanceTimersByTime(400));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
