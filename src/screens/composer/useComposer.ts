import {useCallback, useMemo, useState} from 'react';
import {useAppStore, useData} from '../../hooks/useStore';
import {findById} from '../../lib/data';
import {addNote, missingNotes, removeNote} from '../../lib/messages/check';
import {
  firstChoices,
  itemsAt,
  toRequest,
  type Choices,
} from '../../lib/messages/choices';
import {
  followChoices,
  freshDraft,
  outOfStep,
  setDraftText,
} from '../../lib/messages/draft';
import {watchReasons} from '../../lib/messages/reasons';
import {joinSections, writeSections} from '../../lib/messages/template';
import {codePointCount} from '../../lib/text';
import type {AvoidNote} from '../../models/avoidNote';
import {LIMITS} from '../../models/fields';
import type {MessageDraft} from '../../models/messageDraft';
import type {Routes} from '../../navigation/routes';
import type {State} from '../../store/core';

/** What the composer was opened on. The item that it came from is offered first. */
function subjectOf(
  state: State,
  {shopId, itemId, draftId}: Routes['Composer'],
) {
  const item = findById(state.careItems, itemId);
  const shop = findById(state.shops, item?.shopId ?? shopId);
  const others = shop ? itemsAt(state, shop.id, state.today) : [];
  return {
    shop,
    items: item ? [item, ...others.filter(other => other !== item)] : others,
    opened: findById(state.messageDrafts, draftId),
    today: state.today,
  };
}

export type Composer = ReturnType<typeof useComposer>;

/** The message, the choices behind it, and what the check makes of it. */
export function useComposer(params: Routes['Composer']) {
  const {state} = useAppStore();
  const [{shop, items, opened, today}] = useState(() =>
    subjectOf(state.getState(), params),
  );
  const notes = useData(data => data.avoidNotes);
  const areNotesUnreadable = useData(data =>
    data.unreadable.includes('avoidNotes'),
  );
  const [choices, setChoices] = useState(() => firstChoices(items[0], today));

  const {request, sections, reasons} = useMemo(() => {
    const chosen = toRequest(choices, items, notes, shop?.name);
    const written = writeSections(chosen, today);
    return {
      request: chosen,
      sections: written,
      // An item's title or content can contain a reason, so that section is checked too.
      reasons: watchReasons(notes, joinSections({...written, services: ''})),
    };
  }, [choices, items, notes, shop, today]);

  const [draft, setDraft] = useState(() => ({
    ...freshDraft(sections),
    ...(opened && {text: opened.body}),
  }));
  const [savedId, markSaved] = useState(opened?.id);
  const saved = useData(data => findById(data.messageDrafts, savedId));
  // A resumed draft is plain text, which the choices leave alone.
  const [resumed, setResumed] = useState(!!opened);
  const [followed, setFollowed] = useState(sections);
  if (followed !== sections) {
    setFollowed(sections);
    setDraft(resumed ? draft : followChoices(draft, sections));
  }

  const {text} = draft;
  const hasTypedText =
    text !== joinSections(sections) || choices.otherService !== '';
  const unlistedNotes = new Set(missingNotes(text, notes));
  const characterCount = codePointCount(text);
  const setText = (next: string) =>
    setDraft(setDraftText(draft, next, sections));
  const choose = useCallback(
    (patch: Partial<Choices>) => setChoices(before => ({...before, ...patch})),
    [],
  );

  return {
    shop,
    items,
    notes,
    choices,
    choose,
    text,
    setText,
    saved,
    markSaved,
    resumed,
    unsaved: saved ? text !== saved.body : hasTypedText,
    characterCount,
    isTooLong: characterCount > LIMITS.draft,
    areNotesUnreadable,
    chosenCount: request.notes.length,
    missing: request.notes.filter(note => unlistedNotes.has(note)),
    unexpectedNotes: notes.filter(
      note => choices.leftOut.includes(note.id) && !unlistedNotes.has(note),
    ),
    exposedReasons: choices.withReasons ? [] : reasons.find(text),
    editedSections: resumed ? [] : outOfStep(draft, sections),
    addNotes: (missing: readonly AvoidNote[]) =>
      setText(
        missing.reduce(
          (sofar, note) =>
            addNote(
              {...draft, text: sofar},
              note,
              request.notes,
              choices.withReasons,
            ),
          text,
        ),
      ),
    removeNote: (note: AvoidNote) => setText(removeNote(text, note)),
    removeReason: (reason: string) => setText(reasons.remove(text, reason)),
    rebuild() {
      setDraft(freshDraft(sections));
      setResumed(false);
    },
    resume(stored: MessageDraft) {
      setText(stored.body);
      markSaved(stored.id);
      setResumed(true);
      choose({leftOut: [], withReasons: false});
    },
  };
}
