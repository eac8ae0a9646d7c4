import dayjs from 'dayjs';

import { t } from '../../i18n';

export function formatWaitingTime(waitingSince: string, nowMs: number): string {
  const minuteCount = dayjs(nowMs).diff(waitingSince, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('inquiries.inbox.waiting.now');
  if (hourCount < 1) return t('inquiries.inbox.waiting.minutes', { count: minuteCount });
  if (hourCount < 24) return t('inquiries.inbox.waiting.hours', { count: hourCount });
  return t('inquiries.inbox.waiting.days', { count: Math.floor(hourCount / 24) });
}
