export interface Clock {
  now(): Date;
  /** Calls back at midnight and on return to the foreground. */
  subscribe(listener: () => void): () => void;
}
