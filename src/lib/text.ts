// Hermes has TextEncoder, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
const encoder = new TextEncoder();

export const utf8Length = (text: string) => encoder.encode(text).length;

export const codePointCount = (text: string) => Array.from(text).length;

export const oneLine = (text: string) =>
  text.replace(/[\r\n\u2028\u2029]+/g, ' ');

/** For comparing only: case, width and spacing make no difference. */
export const comparable = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
