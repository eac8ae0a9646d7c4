import { t } from '../i18n';
import type { en } from '../locales/en';

const BYTES_PER_KILOBYTE = 1024;
const MAX_BADGE_COUNT = 99;

type RemovePluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
type Unit = RemovePluralSuffix<keyof typeof en.common.units>;

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KILOBYTE) return t('common.fileSize.bytes', { size: sizeBytes });
  const kilobytes = Math.round(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return t('common.fileSize.kilobytes', { size: kilobytes });
  const megabytes = Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1));
  return t('common.fileSize.megabytes', { size: megabytes });
}

/** Only the exact string "1" takes the singular: English uses the plural for "1.0". */
export function formatUnit(unit: Unit, quantity?: string): string {
  return t(`common.units.${unit}`, { count: quantity === '1' ? 1 : 2 });
}

/** `quantity` is a decimal string and is never converted, so "12.500" keeps its scale. */
export function formatQuantity(quantity: string, unit: Unit): string {
  return `${quantity} ${formatUnit(unit, quantity)}`;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Returns the first code point of the first word and of the last word. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each space with a no-break space, so that `text` wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}
