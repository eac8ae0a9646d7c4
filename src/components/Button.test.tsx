import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['isBusy', 0],
  ['isDisabled', 0],
  ['isDimmed', 1],
])('a press on a button with %s calls onPress %i times', (propName, callCount) => {
  const onPress = jest.fn();
  render(<Button label="Send" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByText('Send'));

  expect(onPress).toHaveBeenCalledTimes(callCount);
});
