import {
  AVOID_HEADINGS,
  SECTION_ORDER,
  joinSections,
  type SectionName,
  type Sections,
} from './template';

/** A message being edited, and what the template last wrote into it. */
export interface Draft {
  text: string;
  written: Sections;
}

export const freshDraft = (sections: Sections): Draft => ({
  text: joinSections(sections),
  written: sections,
});

/** Where `lines` stand in the text as whole lines, or -1. */
const findLines = (text: string, lines: string) =>
  lines ? `\n${text}\n`.indexOf(`\n${lines}\n`) : -1;

/** Returns whether `lines` occur in `text` and end a paragraph there. */
const endsParagraph = (text: string, lines: string) =>
  lines !== '' && `\n${text}\n\n`.includes(`\n${lines}\n\n`);

/** Puts a section before the first later one that can still be found. */
export function insertSection(
  {text, written}: Draft,
  name: SectionName,
  section: string,
) {
  const at = SECTION_ORDER.slice(SECTION_ORDER.indexOf(name) + 1)
    .flatMap(later =>
      later === 'ingredient' || later === 'care'
        ? AVOID_HEADINGS[later]
        : written[later].split('\n', 1),
    )
    .map(opening => findLines(text, opening))
    .find(index => index >= 0);
  return at === undefined
    ? `${text.trimEnd()}\n\n${section}`.trimStart()
    : `${text.slice(0, at)}${section}\n\n${text.slice(at)}`;
}

/** The text with one section rewritten, or null where the user has edited it. */
function rewriteSection(draft: Draft, name: SectionName, section: string) {
  const {text, written} = draft;
  const at = findLines(text, written[name]);
  if (at < 0) {
    if (endsParagraph(text, section)) {
      return text;
    }
    return written[name] ? null : insertSection(draft, name, section);
  }
  const before = text.slice(0, at);
  const after = text.slice(at + written[name].length);
  if (section) {
    return before + section + after;
  }
  // A heading stays for as long as the user has list lines of their own under it.
  return after.startsWith('\n-') ? null : before + after.replace(/^\n\n?/, '');
}

/** Rewrites the sections whose choices changed, and keeps every edit. */
export function followChoices(draft: Draft, sections: Sections): Draft {
  return outOfStep(draft, sections).reduce((current, name) => {
    const text = rewriteSection(current, name, sections[name]);
    return text === null
      ? current
      : {text, written: {...current.written, [name]: sections[name]}};
  }, draft);
}

/** Sets the text. An edited section that now equals its entry in `sections` counts as unedited. */
export function setDraftText(
  draft: Draft,
  text: string,
  sections: Sections,
): Draft {
  const written = {...draft.written};
  for (const name of outOfStep(draft, sections)) {
    if (endsParagraph(text, sections[name])) {
      written[name] = sections[name];
    }
  }
  return {text, written};
}

/** The sections that do not show the latest choices. */
export const outOfStep = ({written}: Draft, sections: Sections) =>
  SECTION_ORDER.filter(name => written[name] !== sections[name]);
