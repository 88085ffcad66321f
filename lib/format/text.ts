import { i18n } from '../i18n';

const LONGEST_IN_A_SENTENCE = 50;

/** Cuts what someone typed, so that it does not drown the sentence that quotes it. */
export function shorten(text: string, longest = LONGEST_IN_A_SENTENCE): string {
  const letters = [...text];
  if (letters.length <= longest) return text;
  return i18n.t('shortened', { text: letters.slice(0, longest).join('').trimEnd() });
}
