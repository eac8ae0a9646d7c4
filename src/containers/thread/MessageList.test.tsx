import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  COLLEAGUE,
  createChatMessage,
  createChatMessages,
  CUSTOMER,
  MANAGER,
} from '../../../test/support/chatFactories';
import { createAttachment } from '../../../test/support/inquiryFactories';
import { renderScreen } from '../../../test/support/render';
import type { ThreadMessage } from '../../types/thread';
import { formatTime } from '../../utils/dates';
import { MessageList } from './MessageList';

async function renderMessages(messages: ThreadMessage[]) {
  await renderScreen(() => <MessageList counterpartId={MANAGER.id} messages={messages} />);
}

test('mounts a bounded number of rows for 5,000 messages', async () => {
  await renderMessages(createChatMessages(5000));

  expect(screen.getAllByTestId('message-row').length).toBeLessThan(50);
});

test('opens at the newest message', async () => {
  await renderMessages(createChatMessages(5000));

  expect(screen.getByText('Message 5000')).toBeOnTheScreen();
});

test('shows one separator for the messages of a day', async () => {
  const at = new Date().toISOString();

  await renderMessages([
    createChatMessage(1, { at: '2020-01-05T12:00:00Z' }),
    createChatMessage(2, { at }),
    createChatMessage(3, { at }),
  ]);

  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test('names an author once for consecutive messages', async () => {
  await renderMessages([
    createChatMessage(1, { author: COLLEAGUE }),
    createChatMessage(2, { author: COLLEAGUE }),
  ]);

  expect(screen.getAllByText('Owen Baptiste')).toHaveLength(1);
});

test.each([
  { previousAuthor: CUSTOMER, expectedCount: 0 },
  { previousAuthor: COLLEAGUE, expectedCount: 1 },
])(
  'names the counterpart $expectedCount times after $previousAuthor.name',
  async ({ previousAuthor, expectedCount }) => {
    await renderMessages([createChatMessage(1, { author: previousAuthor }), createChatMessage(2)]);

    expect(screen.queryAllByText(MANAGER.name)).toHaveLength(expectedCount);
  },
);

test('opens a link in a message', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderMessages([createChatMessage(1, { body: 'See https://example.com/coa.' })]);

  await fireEventAsync.press(screen.getByRole('link'));

  expect(openURL).toHaveBeenCalledWith('https://example.com/coa');
});

test('shows the time of a message without text inside its file bubble', async () => {
  const message = createChatMessage(1, { body: '', attachments: [createAttachment()] });

  await renderMessages([message]);

  expect(screen.getByRole('button', { name: 'Open report.pdf' })).toContainElement(
    screen.getByText(formatTime(message.at)),
  );
});
