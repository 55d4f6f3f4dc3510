/** Local notifications. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Cancels what is pending and leaves the tray alone. */
  cancelAll(): Promise<void>;
  schedule(id: string, date: Date, title: string): Promise<void>;
}
