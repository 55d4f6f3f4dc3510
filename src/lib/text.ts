// Hermes has TextEncoder, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
const encoder = new TextEncoder();

export const utf8Length = (text: string) => encoder.encode(text).length;

/** A UTF-16 code unit encodes to at most 3 bytes, so a short `text` is not encoded. */
export const exceedsUtf8Length = (text: string, maxBytes: number) =>
  3 * text.length > maxBytes && utf8Length(text) > maxBytes;

export const codePointCount = (text: string) => Array.from(text).length;

export const oneLine = (text: string) =>
  text.replace(/[\r\n\u2028\u2029]+/g, ' ');

/** For comparing only: case, width and spacing make no difference. */
export const comparable = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
