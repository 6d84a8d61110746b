export interface Clock {
  getTimeMs(): number;
  /** The device's IANA time zone. */
  getTimeZone(): string;
  /**
   * Calls `listener` at each minute boundary and whenever the time may have jumped, such as on
   * return to the foreground. Returns the unsubscribe function.
   */
  subscribe(listener: () => void): () => void;
}
