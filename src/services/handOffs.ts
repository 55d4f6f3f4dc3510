/** Passes something to another app. Each call rejects when none can take it. */
export interface HandOffs {
  copy(text: string): Promise<void>;
  share(text: string): Promise<void>;
  /** A `tel:` or `http(s):` link. */
  openLink(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
