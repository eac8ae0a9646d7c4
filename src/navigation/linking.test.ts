import { getStateFromPath } from '@react-navigation/native';

import { getLinkingOptions } from './linking';

test.each([
  ['customer', '/orders/order-1', 'OrderDetail', { orderId: 'order-1' }],
  ['customer', '/orders/new?sourceOrderId=order-1', 'OrderForm', { sourceOrderId: 'order-1' }],
  ['customer', '/inquiries/new?isSampleRequest=false', 'NewInquiry', { isSampleRequest: false }],
  ['customer', '/calendar', 'Calendar', undefined],
  ['manager', '/chat/company-1', 'Chat', { companyId: 'company-1' }],
  ['manager', '/meetings/edit?meetingId=meeting-1', 'MeetingForm', { meetingId: 'meeting-1' }],
  ['manager', '/orders/order-1/shipment', 'ShipmentForm', { orderId: 'order-1' }],
] as const)('for a %s, %s opens %s above the tabs', (role, path, name, params) => {
  const state = getStateFromPath(path, getLinkingOptions(role).config);

  expect(state?.routes).toEqual([{ name: 'Tabs' }, { name, params, path }]);
});

test.each([
  ['/calendar', 'Calendar'],
  ['/chat', 'Conversations'],
])('for a manager, %s opens the %s tab', (path, tabName) => {
  const state = getStateFromPath(path, getLinkingOptions('manager').config);

  expect(state?.routes[0]?.state?.routes[0]?.name).toBe(tabName);
});
