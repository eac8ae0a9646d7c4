import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/support/render';
import { StackHeader } from './StackHeader';
import { useDiscardGuard } from './useDiscardGuard';

function ChangedFormScreen() {
  useDiscardGuard(true);
  return <StackHeader title="Form" leftButton="close" />;
}

test.each([
  ['Discard', true],
  ['Keep editing', false],
])('choosing %s sets hasGoneBack to %s', async (buttonName, expected) => {
  const { hasGoneBack } = await renderScreen(ChangedFormScreen);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));

  expect(hasGoneBack()).toBe(expected);
});
