import { parse, v4 } from 'uuid';

// Omits 0, 1, I, L, O and U, which are misread on a printed label.
const TEMP_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
// The bytes of a version 4 UUID that hold neither its version nor its variant.
const RANDOM_BYTE_INDEXES = [0, 1, 2, 3, 4, 5, 10, 11, 12, 13];

export function createId() {
  return v4();
}

export function createTempCode() {
  const bytes = parse(v4());
  const characters = RANDOM_BYTE_INDEXES.map(
    index => TEMP_CODE_ALPHABET[bytes[index] % TEMP_CODE_ALPHABET.length],
  );
  return `TMP-${characters.join('')}`;
}
