import { createInquiry, createInquiryMessage } from '../../../test/support/inquiryFactories';
import { createOrder } from '../../../test/support/orderFactories';
import { createTestServices } from '../../../test/support/testServices';
import type { Inquiry, NewInquiry } from '../api/inquiries';
import { sendInquiry } from './sendInquiry';

const REPLY_ROUTE = 'POST /inquiries/inquiry-1/messages';
const CLAIM = { type: 'cc', subject: 'Torn bags', orderId: 'order-1', lotNumber: 'L1' } as const;
const BODY = createInquiryMessage().body;

/** Repeats a stored claim with `changes`, and returns the replies that follow it. */
async function resendClaim(changes: Partial<NewInquiry>, storedFields: Partial<Inquiry> = {}) {
  const { api, services } = await createTestServices({
    routes: {
      'POST /inquiries': createInquiry({ ...CLAIM, ...storedFields }),
      'GET /orders/order-1': createOrder(),
      'GET /orders/order-2': createOrder({ id: 'order-2', number: 'SO-2000' }),
      [REPLY_ROUTE]: createInquiryMessage({ id: 'message-2', body: 'Stored reply' }),
    },
  });
  await sendInquiry(services.api, { clientId: 'client-1', body: BODY, ...CLAIM, ...changes });
  return api.getRequests(REPLY_ROUTE).map(({ body }) => body);
}

test('sends no reply for an unchanged inquiry', async () => {
  expect(await resendClaim({})).toEqual([]);
});

test('sends no reply for a subject that the server filled in', async () => {
  expect(await resendClaim({ subject: '' })).toEqual([]);
});

test.each<[Partial<NewInquiry>, string]>([
  [{ body: 'Eight bags.' }, 'Eight bags.'],
  [{ subject: 'Wet bags' }, 'Correction to this inquiry\nSubject: Wet bags'],
  [{ orderId: 'order-2' }, 'Correction to this inquiry\nOrder: SO-2000'],
  [{ category: 'damage' }, 'Correction to this inquiry\nCategory: Damage'],
  [{ lotNumber: '' }, 'Correction to this inquiry\nLot number: none'],
])('sends the change %j as a reply', async (changes, expectedBody) => {
  expect(await resendClaim(changes)).toMatchObject([{ body: expectedBody }]);
});

test('sends an added file with a reply', async () => {
  const attachmentIds = ['attachment-2'];

  expect(await resendClaim({ attachmentIds })).toMatchObject([{ attachmentIds }]);
});

test('does not repeat a correction whose response was lost', async () => {
  const correction = createInquiryMessage({ body: 'Correction to this inquiry\nLot number: L2' });
  const messages = [createInquiryMessage(), correction];

  expect(await resendClaim({ lotNumber: 'L2' }, { messages })).toEqual([]);
});
