/**
 * Approximates a grapheme cluster, since Hermes has no Intl.Segmenter: a flag, or a code point with
 * its combining marks, skin tone, tags, trailing Hangul jamo and joined emoji. The bound of 16 keeps
 * a run of combining marks from passing a length limit as one character.
 */
const GRAPHEME_CLUSTER =
  /\r\n|\p{Regional_Indicator}{2}|[\s\S](?:\p{Mark}|\p{Emoji_Modifier}|[\u1160-\u11FF\u{E0020}-\u{E007F}]|\u200C|\u200D\p{Extended_Pictographic}?){0,16}/gu;

/** Counts user-perceived characters: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return text.match(GRAPHEME_CLUSTER)?.length ?? 0;
}
