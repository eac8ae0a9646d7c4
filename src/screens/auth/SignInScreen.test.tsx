import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/apiStub';
import { renderScreen } from '../../../test/support/render';
import { SignInScreen } from './SignInScreen';

function renderSignIn(response = createErrorResponse(401, { message: 'Wrong email or password' })) {
  return renderScreen(SignInScreen, { user: null, routes: { 'POST /auth/login': response } });
}

async function submitCredentials(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));
}

test.each([
  ['', 'secret', 'Enter your email'],
  ['dana', 'secret', 'Enter a valid email address'],
  ['dana@bakery.example', '', 'Enter your password'],
])('email "%s" with password "%s" shows "%s"', async (email, password, expected) => {
  await renderSignIn();

  await submitCredentials(email, password);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('trims the email but not the password', async () => {
  const { api } = await renderSignIn();

  await submitCredentials(' dana@bakery.example ', ' secret ');

  await screen.findByText('Wrong email or password');
  expect(api.getRequests('POST /auth/login')[0]?.body).toEqual({
    email: 'dana@bakery.example',
    password: ' secret ',
  });
});

test("shows the server's field error on its field", async () => {
  await renderSignIn(createErrorResponse(400, { fieldErrors: { email: ['Too long'] } }));

  await submitCredentials('dana@bakery.example', 'secret');

  expect(await screen.findByHintText('Too long')).toBe(screen.getByLabelText('Email'));
});

test('passes the typed email to the password reset screen', async () => {
  const { onNavigate } = await renderSignIn();
  fireEvent.changeText(screen.getByLabelText('Email'), 'dana@bakery.example');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Forgot password?' }));

  expect(onNavigate).toHaveBeenCalledWith('ForgotPassword', { email: 'dana@bakery.example' });
});
