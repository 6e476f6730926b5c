/**
 * Reduces `text` to lower-case ASCII words in the singular, separated by one space. A prime after a
 * single letter is spelled out, so "E’", "e′" and "e-prime" all give "e prime".
 */
export function normalizeText(text: string): string {
  return text
    .replace(/[‘’′ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|'s\b/g, '')
    .replace(/\b([a-z])'/g, '$1 prime ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/([a-z]{3})s\b/g, '$1')
    .trim();
}
