import type {AvoidNote} from '../../models/avoidNote';
import {AVOID_HEADINGS, REASON_LABEL, noteLines} from './template';

const LETTER = 'a-z0-9à-öø-ÿ';

/** Finds a phrase in any case and spacing, but not inside a longer word. */
function phrasePattern(phrase: string) {
  const isLetter = new RegExp(`[${LETTER}]`, 'i');
  const words = phrase
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s+/g, '\\s+');
  const start = isLetter.test(phrase.charAt(0)) ? `(?<![${LETTER}])` : '';
  const end = isLetter.test(phrase.slice(-1)) ? `(?![${LETTER}])` : '';
  return new RegExp(start + words + end, 'gi');
}

/**
 * Finds and removes private reasons. `template` is the message as written with
 * reasons off: its lines give nothing away, even where a reason has their words.
 */
export function watchReasons(notes: readonly AvoidNote[], template: string) {
  const harmless = new Set([
    ...template.split('\n').filter(Boolean),
    ...Object.values(AVOID_HEADINGS).flat(),
    ...notes.flatMap(note => noteLines(note, false)),
  ]);
  const patterns = new Map(
    notes.flatMap(({reason}) =>
      reason ? [[reason, phrasePattern(reason)]] : [],
    ),
  );

  /** The text in parts: each harmless line, and the passages between them. */
  function passages(text: string) {
    const parts: {own: boolean; lines: string[]}[] = [];
    for (const line of text.split('\n')) {
      const own = !harmless.has(line);
      if (own && parts.at(-1)?.own) {
        parts.at(-1)!.lines.push(line);
      } else {
        parts.push({own, lines: [line]});
      }
    }
    return parts;
  }

  // A saved draft may hold a reason that its note no longer has.
  const labelled = (line: string) =>
    REASON_LABEL.test(line) ? line.replace(REASON_LABEL, '').trim() : '';

  return {
    find(text: string): string[] {
      const own = text.split('\n').filter(line => !harmless.has(line));
      const prose = own.filter(line => !labelled(line)).join('\n');
      const inProse = [...patterns].filter(
        ([, pattern]) => prose.search(pattern) >= 0,
      );
      return [
        ...new Set([
          ...own.map(labelled).filter(Boolean),
          ...inProse.map(([reason]) => reason),
        ]),
      ];
    },

    remove: (text: string, reason: string): string =>
      passages(text)
        .flatMap(({own, lines}) => {
          const kept = lines.filter(line => labelled(line) !== reason);
          return own && kept.length > 0
            ? kept.join('\n').replace(phrasePattern(reason), '')
            : kept;
        })
        .join('\n'),
  };
}
