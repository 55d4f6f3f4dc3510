import type {AvoidNote, NoteDetails} from '../../models/avoidNote';
import type {MessageDraft} from '../../models/messageDraft';
import type {ShopDetails} from '../../models/shop';
import {Refusal, type Change} from '../change';
import {findById, requireById, type World} from '../data';
import {comparable} from '../text';

/** Says so when another note already has this text. */
export function repeatProblem(
  notes: readonly AvoidNote[],
  text: string,
  ownId?: string,
) {
  const matches = notes.filter(
    note => comparable(note.text) === comparable(text),
  );
  // An import can contain duplicates. They stay editable while their text is unchanged.
  const duplicate = findById(matches, ownId) ? undefined : matches[0];
  return duplicate && `“${duplicate.text}” is already in your notes`;
}

export function saveNote(
  world: World,
  details: NoteDetails,
  id = world.newId(),
): Change {
  const problem = repeatProblem(world.avoidNotes, details.text, id);
  if (problem) {
    throw new Refusal(problem);
  }
  return {avoidNotes: {put: [{...details, id}]}};
}

export const deleteNote = (world: World, id: string): Change => ({
  avoidNotes: {remove: [requireById(world.avoidNotes, id, 'note')]},
});

/** Undoes `deleteNote`. It skips the duplicate check, so the note cannot be lost. */
export const restoreNote = (_: World, note: AvoidNote): Change => ({
  avoidNotes: {put: [note]},
});

export function saveShop(
  world: World,
  details: ShopDetails,
  id = world.newId(),
) {
  const shop = {...details, id};
  return {shops: {put: [shop]}, result: shop};
}

/** Its items and drafts stay, with no shop. */
export function deleteShop(world: World, id: string): Change {
  const unlinked = <T extends {shopId: string | null}>(list: readonly T[]) => ({
    put: list
      .filter(record => record.shopId === id)
      .map(record => ({...record, shopId: null})),
  });
  return {
    shops: {remove: [requireById(world.shops, id, 'shop')]},
    careItems: unlinked(world.careItems),
    messageDrafts: unlinked(world.messageDrafts),
  };
}

export function saveDraft(
  world: World,
  shopId: string | null,
  body: string,
  id = world.newId(),
) {
  const draft = {
    id,
    shopId: findById(world.shops, shopId)?.id ?? null,
    body,
    updatedAt: world.now,
  };
  return {messageDrafts: {put: [draft]}, result: draft};
}

export const deleteDraft = (world: World, id: string): Change => ({
  messageDrafts: {remove: [requireById(world.messageDrafts, id, 'draft')]},
});

/** A shop's drafts, or those with no shop, newest first. */
export const draftsFor = (
  drafts: readonly MessageDraft[],
  shopId: string | null,
) =>
  drafts
    .filter(draft => draft.shopId === shopId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
