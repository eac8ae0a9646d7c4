import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type AuthStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

/** Customers have the first four tabs; managers have Inbox, Orders, Conversations and Calendar. */
export type TabParamList = {
  Dashboard: undefined;
  Products: undefined;
  Orders: { filter?: 'open' | 'in_transit' | 'received' } | undefined;
  Inquiries: { filter?: 'open' } | undefined;
  Inbox: undefined;
  Conversations: undefined;
  Calendar: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: undefined;
  ProductDetail: { productId: string };
  Bookmarks: undefined;
  Downloads: undefined;
  OrderDetail: { orderId: string };
  OrderForm: { sourceOrderId?: string } | undefined;
  ShipmentForm: { orderId: string; shipmentId?: string };
  DocumentForm: { orderId: string };
  LiveTracking: { shipmentId: string };
  Calendar: undefined;
  MeetingDetail: { meetingId: string };
  /** `date` is `YYYY-MM-DD`. */
  MeetingForm: { meetingId?: string; date?: string } | undefined;
  NewInquiry:
    | { type?: 'qa' | 'cc'; productId?: string; orderId?: string; isSampleRequest?: boolean }
    | undefined;
  InquiryDetail: { inquiryId: string };
  Chat: { companyId?: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = StackScreenProps<
  AuthStackParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation()` by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
