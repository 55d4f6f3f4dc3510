export type OpenedFile =
  | {kind: 'text'; text: string}
  | {kind: 'tooLarge'}
  | {kind: 'cancelled'};

/** The system's file dialogs. Both calls reject when the system fails. */
export interface Files {
  save(name: string, text: string): Promise<'saved' | 'cancelled'>;
  /** A file over `maxBytes` is never read. */
  open(maxBytes: number): Promise<OpenedFile>;
}
