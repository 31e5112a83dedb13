/** 128 random bits as hex. `crypto.randomUUID` is missing on a plain-HTTP address, such as a demo on a home network. */
export function randomId(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
