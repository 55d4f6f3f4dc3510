/** Digits, with a plus only where it comes before them all. */
export const telLink = (phone: string) =>
  `tel:${/^\D*\+/.test(phone) ? '+' : ''}${phone.replace(/\D/g, '')}`;

/** Android finds no browser for "Https://", which a keyboard readily types. */
export const webLink = (url: string) =>
  url.replace(/^https?/i, scheme => scheme.toLowerCase());
