import fc from 'fast-check';
import { countCharacters } from './countCharacters';

const CHARACTERS = [
  'a',
  ' ',
  'é',
  'e\u0301',
  '床',
  'ب\u064E',
  'कि',
  '한',
  '\u1112\u1161\u11AB',
  '😀',
  '👍🏽',
  '👩🏾‍⚕️',
  '👨‍👩‍👧‍👦',
  '🇫🇷',
  '1️⃣',
  '\r\n',
  '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
];

test('counts no characters in empty text', () => {
  expect(countCharacters('')).toBe(0);
});

test('counts each emoji, flag and accented letter as one character', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CHARACTERS)), (characters) => {
      expect(countCharacters(characters.join(''))).toBe(characters.length);
    }),
    { seed: 4 },
  );
});

test('does not count an unbounded run of combining marks as one character', () => {
  expect(countCharacters(`a${'\u0301'.repeat(1000)}`)).toBeGreaterThan(40);
});
