import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { renderScreen, setOnline } from '../../../test/support/render';
import { pressSend, sendMessage, typeMessage } from '../../../test/support/renderChat';
import { resetUserStores, restoreUserStores } from '../../stores/userStore';
import { MAX_BODY_LENGTH } from '../../utils/messageRules';
import { Composer } from './Composer';

async function renderComposer() {
  const onSend = jest.fn();
  await renderScreen(() => <Composer draftKey="thread-1" onSend={onSend} />);
  return { onSend, getClientIds: () => onSend.mock.calls.map(([content]) => content.clientId) };
}

async function restartStores() {
  const storedDrafts = await AsyncStorage.getItem('store:messageDrafts');
  await act(async () => {
    resetUserStores();
    await AsyncStorage.setItem('store:messageDrafts', storedDrafts!);
    await restoreUserStores();
  });
}

test('keeps the text until the draft is cleared', async () => {
  await renderComposer();

  await sendMessage('Hello');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('keeps text that was typed while the previous text was being sent', async () => {
  const { onSend } = await renderComposer();
  await sendMessage('Hello');
  await typeMessage('Hello again');

  await act(async () => onSend.mock.calls[0][1]());

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello again');
});

test('repeats the clientId of an unchanged draft after a restart', async () => {
  const { getClientIds } = await renderComposer();
  await sendMessage('Hello');
  await restartStores();

  await pressSend();

  expect(getClientIds()).toEqual([getClientIds()[0], getClientIds()[0]]);
});

test('uses a new clientId for text that repeats a stored message', async () => {
  const { onSend, getClientIds } = await renderComposer();
  await sendMessage('OK');
  await typeMessage('OK, and');
  await act(async () => onSend.mock.calls[0][1]());

  await sendMessage('OK');

  expect(new Set(getClientIds()).size).toBe(2);
});

test('uses a new clientId for the same text after the input was emptied', async () => {
  const { getClientIds } = await renderComposer();
  await sendMessage('OK');
  await typeMessage('');

  await sendMessage('OK');

  expect(new Set(getClientIds()).size).toBe(2);
});

test('uses a new clientId for changed text', async () => {
  const { getClientIds } = await renderComposer();

  await sendMessage('Hello');
  await sendMessage('Hello again');

  expect(new Set(getClientIds()).size).toBe(2);
});

test.each([
  [MAX_BODY_LENGTH, 1],
  [MAX_BODY_LENGTH + 1, 0],
])('sends %i emoji %i times', async (length, expectedCallCount) => {
  const { onSend } = await renderComposer();

  await sendMessage('👍'.repeat(length));

  expect(onSend).toHaveBeenCalledTimes(expectedCallCount);
});

test('shows the length error while typing', async () => {
  await renderComposer();

  await typeMessage('a'.repeat(MAX_BODY_LENGTH + 1));

  expect(screen.getByText(/Use at most/)).toBeOnTheScreen();
});

test('shows the offline toast instead of sending', async () => {
  const { onSend } = await renderComposer();
  await setOnline(false);

  await sendMessage('Hello');

  await screen.findByText("You're offline");
  expect(onSend).not.toHaveBeenCalled();
});
