import {Refusal} from '../lib/change';

export type Outcome<T = unknown> =
  | {ok: true; result: T}
  | {ok: false; message: string};

/** A refusal keeps its own words. Any other failure gets `otherwise`. */
export const attempt = <T>(work: Promise<T>, otherwise: string) =>
  work.then(
    (result): Outcome<T> => ({ok: true, result}),
    (error: unknown): Outcome<T> => ({
      ok: false,
      message: error instanceof Refusal ? error.message : otherwise,
    }),
  );

export function unwrap<T>(outcome: Outcome<T>): T {
  if (!outcome.ok) {
    throw new Refusal(outcome.message);
  }
  return outcome.result;
}
