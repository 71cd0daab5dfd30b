import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_LABEL_LENGTH } from '../constants/limits';
import { normalizeInput } from './cleanInput';

/** The longest emoji takes 15 UTF-16 code units. Stacked combining marks have no such bound. */
const MAX_CODE_UNIT_COUNT = MAX_LABEL_LENGTH * 16;

/** Null for a label with nothing visible in it. */
export function normalizeLabel(input: string): string | null {
  return normalizeInput(input) === '' ? null : input.trim().replace(/[\t\r\n]+/g, ' ');
}

/** Counts characters as a reader does, so an emoji or a letter with its marks is one. */
export function isLabelTooLong(input: string): boolean {
  const label = normalizeLabel(input) ?? '';
  return label.length > MAX_CODE_UNIT_COUNT || countGraphemes(label) > MAX_LABEL_LENGTH;
}
