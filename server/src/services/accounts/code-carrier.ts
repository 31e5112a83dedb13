/** Takes a code to whoever holds one address or number. */
export interface CodeCarrier {
  /** Counts the request, and gives the kind of code that it may have. Refuses one that may have none. */
  allow(isKnownDevice: boolean): Promise<'short' | 'long'>;
  send(code: string, isKnownDevice: boolean): Promise<void>;
}
