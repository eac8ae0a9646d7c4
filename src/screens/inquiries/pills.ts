import type { PillProps } from '../../components/Pill';
import { t } from '../../i18n';
import type { InquiryStatus, InquiryType } from '../../services/api/inquiries';

const STATUS_TONES = { open: 'orange', answered: 'green', closed: 'neutral' } as const;
const TYPE_TONES = { qa: 'blue', cc: 'red' } as const;

export function getStatusPill(status: InquiryStatus): PillProps {
  return { label: t(`inquiries.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function getTypePill(type: InquiryType): PillProps {
  return { label: t(`inquiries.types.${type}`), tone: TYPE_TONES[type] };
}
