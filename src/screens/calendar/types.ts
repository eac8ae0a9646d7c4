import type { CalendarEvent } from '../../types/calendar';

/** Dates are local days as `YYYY-MM-DD`. */
export interface DateSelectionProps {
  eventsByDate: Map<string, CalendarEvent[]>;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}
