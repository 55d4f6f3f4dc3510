const extractDigits = (text: string) => text.replace(/\D/g, '');

/** Returns a `tel:` URI with only digits and a leading plus. */
export function createTelLink(phone: string) {
  const isInternational = /^\D*\+/.test(phone);
  // In "+81 (0)3…" the trunk prefix "(0)" is not dialled.
  return isInternational
    ? `tel:+${extractDigits(phone.replace('(0)', ''))}`
    : `tel:${extractDigits(phone)}`;
}

/** Android finds no browser for "Https://", which a keyboard readily types. */
export const webLink = (url: string) =>
  url.replace(/^https?/i, scheme => scheme.toLowerCase());
