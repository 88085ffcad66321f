import { fold } from './search';

// Keyboards disagree on which quotation marks they type.
const SPACES_AND_QUOTES = /[\s'‘’"“”]/g;

/** Whether two names would read as one, whatever their case, accents and spacing. */
export function isSameName(a: string, b: string): boolean {
  const plain = (name: string): string => fold(name).replace(SPACES_AND_QUOTES, '');
  return plain(a) === plain(b);
}
