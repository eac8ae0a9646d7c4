import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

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

export function getLinkingOptions(role: Me['role']): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['millrace://'],
    // Unlike React Native's launch URL, this includes a link that arrived on the sign-in screen.
    getInitialURL: getLinkingURL,
    config: {
      // Puts the tabs below a linked screen, so that it has a way back.
      initialRouteName: 'Tabs',
      screens: role === 'manager' ? MANAGER_PATHS : CUSTOMER_PATHS,
    },
  };
}
