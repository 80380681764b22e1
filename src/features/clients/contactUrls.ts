/** The first run of digits and separators. An extension or a remark after it is not dialed. */
const PHONE_NUMBER = /(\+[\s(]*)?\d[\d\s().\-‐‑–/]*/;
/** The trunk prefix in "+44 (0)20 …", which is not dialed after a country code. */
const TRUNK_PREFIX = /^(\+[\d\s]+)\(0\)/;

/** Returns a `tel:` URL of digits and a leading plus only, or null if `phone` contains no digit. */
export function createPhoneUrl(phone: string): string | null {
  const [phoneNumber] = PHONE_NUMBER.exec(phone) ?? [];
  return phoneNumber ? `tel:${phoneNumber.replace(TRUNK_PREFIX, '$1').replace(/[^\d+]/g, '')}` : null;
}

/** Percent-encodes both sides of the `@`, so that `email` cannot add headers such as `?bcc=`. */
export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
