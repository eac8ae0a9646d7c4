import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { EmptyState, type EmptyStateProps } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import type { SkeletonVariant } from '../components/Skeleton';
import { useIsOnline } from '../hooks/connectivity';
import { t } from '../i18n';
import { hasErrorStatus } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessage';
import type { LabeledAction } from '../types/ui';
import { formatTimestamp } from '../utils/dates';
import { joinDetails, preventLineBreaks } from '../utils/format';
import { showOfflineToast } from '../utils/toast';

/** The part of a query result, plain or infinite, that determines what a screen shows. */
export interface QueryState<Data> extends Pick<
  UseQueryResult,
  'error' | 'dataUpdatedAt' | 'isFetching' | 'isPlaceholderData'
> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

export async function refetchIfOnline(query: QueryState<unknown>): Promise<void> {
  if (onlineManager.isOnline()) await query.refetch();
  else showOfflineToast();
}

function getRetryAction(query: QueryState<unknown>): LabeledAction {
  return { label: t('common.actions.retry'), onPress: () => void query.refetch() };
}

/** States the age of cached data while offline or after a failed refetch. */
export function QueryBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const isOnline = useIsOnline();
  if (query.isPlaceholderData || (isOnline && !query.error)) return null;

  const status = t(isOnline ? 'common.errors.refreshFailed' : 'common.offline.title');
  // `dataUpdatedAt` is 0 for initial data of unknown age.
  const dataAge =
    query.dataUpdatedAt > 0 &&
    t('common.dataAge', { time: preventLineBreaks(formatTimestamp(query.dataUpdatedAt)) });
  return (
    <Banner
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      message={joinDetails(status, dataAge)}
      action={isOnline ? getRetryAction(query) : undefined}
    />
  );
}

function getFailureState(query: QueryState<unknown>, isOnline: boolean): EmptyStateProps {
  if (hasErrorStatus(query.error, 403, 404)) {
    return {
      icon: 'eye-off-outline',
      tone: 'neutral',
      title: t('common.errors.notFoundTitle'),
      hint: t('common.errors.notFoundHint'),
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'orange',
      title: t('common.offline.title'),
      hint: t('common.offline.hint'),
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'red',
    title: t('common.errors.loadTitle'),
    hint: getErrorMessage(query.error),
    action: getRetryAction(query),
  };
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonVariant;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and offline states, and `children` once there is data. */
export function QueryView<Data>({
  query,
  skeleton = 'detail',
  children,
}: QueryViewProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  // Offline, the previous filter's placeholder would stay on screen as if it were the result.
  const data = query.isPlaceholderData && !isOnline ? undefined : query.data;

  if (data !== undefined) {
    return (
      <>
        <QueryBanner query={query} />
        {children(data)}
      </>
    );
  }
  if (isOnline && (query.isFetching || !query.error)) return <LoadingState skeleton={skeleton} />;
  return (
    <ScrollView contentContainerStyle={styles.failure}>
      <EmptyState {...getFailureState(query, isOnline)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
});
