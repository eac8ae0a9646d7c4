export interface TextSegment {
  text: string;
  isLink: boolean;
}

// Punctuation at the end belongs to the sentence. The group makes `split` keep each match.
const LINK_PATTERN = /(\bhttps:\/\/[^\s<>"]*[^\s<>".,;:!?')\]])/i;

/** Splits `text` at its https addresses. Any other scheme stays plain text. */
export function splitAtLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
