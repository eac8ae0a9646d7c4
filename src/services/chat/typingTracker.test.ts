import { COLLEAGUE, COMPANY_ID, MANAGER } from '../../../test/support/chatFactories';
import { getTypingUser } from '../../stores/chatConnection';
import { createTypingTracker, TYPING_TIMEOUT_MS } from './typingTracker';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('hides the user after the timeout', () => {
  createTypingTracker().show(COMPANY_ID, MANAGER);

  jest.advanceTimersByTime(TYPING_TIMEOUT_MS);

  expect(getTypingUser(COMPANY_ID)).toBeUndefined();
});

test("keeps the user when someone else's message arrives", () => {
  const tracker = createTypingTracker();
  tracker.show(COMPANY_ID, MANAGER);

  tracker.hide(COMPANY_ID, COLLEAGUE.id);

  expect(getTypingUser(COMPANY_ID)).toEqual(MANAGER);
});
