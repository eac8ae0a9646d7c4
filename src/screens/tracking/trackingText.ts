import dayjs from 'dayjs';

import { t } from '../../i18n';
import type { Coordinates } from '../../types/geo';
import { formatTimestamp } from '../../utils/dates';
import { getDistanceKm } from '../../utils/geo';

const STALE_AFTER_HOURS = 6;

/** "29.80° N, 126.20° E" */
export function formatCoordinates({ lat, lng }: Coordinates, fractionDigits = 2): string {
  const formatDegrees = (value: number): string => Math.abs(value).toFixed(fractionDigits);
  return [
    t(`tracking.degrees.${lat < 0 ? 'south' : 'north'}`, { degrees: formatDegrees(lat) }),
    t(`tracking.degrees.${lng < 0 ? 'west' : 'east'}`, { degrees: formatDegrees(lng) }),
  ].join(', ');
}

export function formatUpdateTime(positionAt: string, now: number): string {
  const minutes = dayjs(now).diff(positionAt, 'minute');
  if (minutes < 1) return t('tracking.updatedNow');
  if (minutes < 60) return t('tracking.updatedMinutesAgo', { minutes });
  return t('tracking.updatedAt', { time: formatTimestamp(positionAt) });
}

export function getStaleWarning(positionAt: string, now: number): string | undefined {
  const hours = dayjs(now).diff(positionAt, 'hour', true);
  return hours > STALE_AFTER_HOURS ? t('tracking.stale', { hours: Math.floor(hours) }) : undefined;
}

export function formatDistance(from: Coordinates, to: Coordinates): string {
  const distanceKm = getDistanceKm(from, to);
  if (distanceKm < 1) return t('tracking.distanceUnderOneKm');
  return t('tracking.distance', { distance: Math.round(distanceKm).toLocaleString() });
}
