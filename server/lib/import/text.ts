import { unguardFormula } from '@/shared/transfer/formula-guard';

/** A title or a name as one line that can be stored. */
export function cleanText(cell: string): string {
  return unguardFormula(cell.replace(/\p{Cc}+/gu, ' ').trim());
}

export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  // The cut may fall inside an emoji.
  return `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…`;
}
