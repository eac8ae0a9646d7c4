import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { NotificationRouter, NotificationTarget } from '../services/push/notificationRouter';
import type { Resource } from '../types/api';
import type { RootStackParamList } from '../types/navigation';

const TARGET_ROUTES: Record<Resource, { name: keyof RootStackParamList; idParam?: string }> = {
  order: { name: 'OrderDetail', idParam: 'orderId' },
  inquiry: { name: 'InquiryDetail', idParam: 'inquiryId' },
  meeting: { name: 'MeetingDetail', idParam: 'meetingId' },
  chat: { name: 'Chat', idParam: 'companyId' },
  account: { name: 'Profile' },
};

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** The tap that launches the app arrives before the navigator is ready. */
let pendingTarget: NotificationTarget | null = null;

function isTargetVisible({ resource, resourceId }: NotificationTarget): boolean {
  const { name, idParam } = TARGET_ROUTES[resource];
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (route?.name !== name) return false;

  const params: Record<string, unknown> = { ...route.params };
  const visibleId = idParam && params[idParam];
  // Profile and a customer's only chat have no id parameter.
  return visibleId === undefined || visibleId === resourceId;
}

function openTarget(target: NotificationTarget): void {
  pendingTarget = navigationRef.isReady() ? null : target;
  if (pendingTarget || isTargetVisible(target)) return;

  const { name, idParam } = TARGET_ROUTES[target.resource];
  const params = idParam ? { [idParam]: target.resourceId } : undefined;
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

export function openPendingTarget(): void {
  if (pendingTarget) openTarget(pendingTarget);
}

export const notificationRouter: NotificationRouter = { openTarget, isTargetVisible };
