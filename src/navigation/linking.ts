import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Me } from '../types/api';
import type { RootStackParamList } from '../types/navigation';

type LinkingConfig = NonNullable<LinkingOptions<RootStackParamList>['config']>;

const SHARED_PATHS: LinkingConfig['screens'] = {
  Profile: 'profile',
  Bookmarks: 'bookmarks',
  Downloads: 'downloads',
  ProductDetail: 'products/:productId',
  OrderDetail: 'orders/:orderId',
  LiveTracking: 'shipments/:shipmentId',
  MeetingDetail: 'meetings/:meetingId',
  InquiryDetail: 'inquiries/:inquiryId',
  Chat: 'chat/:companyId?',
};

const CUSTOMER_PATHS: LinkingConfig['screens'] = {
  ...SHARED_PATHS,
  Tabs: {
    screens: {
      Dashboard: 'dashboard',
      Products: 'products',
      Orders: 'orders',
      Inquiries: 'inquiries',
    },
  },
  Calendar: 'calendar',
  OrderForm: 'orders/new',
  NewInquiry: { path: 'inquiries/new', parse: { isSampleRequest: (value) => value === 'true' } },
};

const MANAGER_PATHS: LinkingConfig['screens'] = {
  ...SHARED_PATHS,
  Tabs: {
    screens: {
      Inbox: 'inbox',
      Orders: 'orders',
      Conversations: { path: 'conversations', alias: ['chat'] },
      Calendar: 'calendar',
    },
  },
  Chat: 'chat/:companyId',
  ShipmentForm: 'orders/:orderId/shipment',
  DocumentForm: 'orders/:orderId/document',
  MeetingForm: 'meetings/edit',
};

/**
 * expo-linking retains the latest link until it is cleared, so one that arrived on the sign-in
 * screen is followed when the signed-in navigator subscribes.
 */
function subscribeToLinks(listener: (url: string) => void): () => void {
  function followLink(url: string | null): void {
    clearInitialURL();
    if (url) listener(url);
  }

  followLink(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => followLink(url));
  return () => subscription.remove();
}

export function getLinkingOptions(role: Me['role']): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['millrace://'],
    getInitialURL: getLinkingURL,
    subscribe: subscribeToLinks,
    config: {
      // Puts the tabs below a linked screen, so that it has a way back.
      initialRouteName: 'Tabs',
      screens: role === 'manager' ? MANAGER_PATHS : CUSTOMER_PATHS,
    },
  };
}
