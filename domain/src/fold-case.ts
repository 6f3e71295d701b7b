/**
 * The form in which names are compared and searched. Going through upper case makes "ß" meet
 * "SS", and a final sigma is levelled so that part of a word matches the whole.
 */
export function foldCase(text: string): string {
  return text.trim().normalize('NFKC').toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}
