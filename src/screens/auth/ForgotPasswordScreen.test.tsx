import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/apiStub';
import { renderScreen } from '../../../test/support/render';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

test.each([
  ['Check your email', null],
  ['Too many attempts', createErrorResponse(429, { message: 'Too many attempts' })],
])('shows "%s" after the response', async (expected, response) => {
  await renderScreen(ForgotPasswordScreen, {
    user: null,
    params: { email: 'dana@bakery.example' },
    routes: { 'POST /auth/forgot': response },
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Send reset link' }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
