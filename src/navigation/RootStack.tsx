import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MeetingDetailScreen } from '../screens/calendar/MeetingDetailScreen';
import { MeetingFormScreen } from '../screens/calendar/MeetingFormScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { InquiryDetailScreen } from '../screens/inquiries/InquiryDetailScreen';
import { NewInquiryScreen } from '../screens/inquiries/NewInquiryScreen';
import { DocumentFormScreen } from '../screens/orders/DocumentFormScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrderFormScreen } from '../screens/orders/OrderFormScreen';
import { ShipmentFormScreen } from '../screens/orders/ShipmentFormScreen';
import { BookmarksScreen } from '../screens/products/BookmarksScreen';
import { ProductDetailScreen } from '../screens/products/ProductDetailScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { LiveTrackingScreen } from '../screens/tracking/LiveTrackingScreen';
import type { Me } from '../types/api';
import type { RootStackParamList } from '../types/navigation';
import { useStackOptions } from './navigationOptions';
import { CustomerTabs, ManagerTabs } from './TabNavigators';

const Stack = createStackNavigator<RootStackParamList>();

/** Gives each record its own screen instance, so that opening another one carries no state over. */
function getRouteId({ params }: { params?: object }): string {
  return JSON.stringify(params ?? {});
}

export function RootStack({ role }: { role: Me['role'] }): ReactElement {
  const isManager = role === 'manager';
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={isManager ? ManagerTabs : CustomerTabs} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} getId={getRouteId} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} getId={getRouteId} />
      <Stack.Screen name="LiveTracking" component={LiveTrackingScreen} getId={getRouteId} />
      <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} getId={getRouteId} />
      <Stack.Screen name="InquiryDetail" component={InquiryDetailScreen} getId={getRouteId} />
      <Stack.Screen name="Chat" component={ChatScreen} getId={getRouteId} />
      {isManager ? (
        <Stack.Group>
          <Stack.Screen name="ShipmentForm" component={ShipmentFormScreen} getId={getRouteId} />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} getId={getRouteId} />
          <Stack.Screen name="MeetingForm" component={MeetingFormScreen} getId={getRouteId} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="OrderForm" component={OrderFormScreen} getId={getRouteId} />
          <Stack.Screen name="NewInquiry" component={NewInquiryScreen} getId={getRouteId} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
