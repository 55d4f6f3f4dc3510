import fc from 'fast-check';
import {aNote, anItem} from '../../dev/sample/builders';
import {addNote, missingNotes} from '../../src/lib/messages/check';
import {firstChoices, toRequest} from '../../src/lib/messages/choices';
import {followChoices, freshDraft} from '../../src/lib/messages/draft';
import {watchReasons} from '../../src/lib/messages/reasons';
import {joinSections, writeSections} from '../../src/lib/messages/template';
import {comparable} from '../../src/lib/text';
import {TODAY, anyDay, anyText} from '../support/arbitraries';

const items = [
  anItem('Cut', {notes: 'SECRET', priceYen: 98765}),
  anItem('$& {name}', {content: '<b>'}),
];

const anyNotes = fc
  .uniqueArray(fc.tuple(anyText, fc.constantFrom('care', 'ingredient')), {
    selector: ([text]) => comparable(text),
    minLength: 1,
  })
  .map(list =>
    list.map(([text, type], i) => aNote(text, {type, reason: `PRIVATE ${i}.`})),
  );

const anyChoices = notes =>
  fc.record({
    itemIds: fc.subarray(items.map(item => item.id)),
    otherService: fc.oneof(fc.constant(''), anyText),
    leftOut: fc.subarray(notes.map(note => note.id)),
    withReasons: fc.boolean(),
    dates: fc.array(fc.record({day: anyDay(0, 30)}), {maxLength: 3}),
  });

const anyRun = anyNotes.chain(notes =>
  fc.tuple(fc.constant(notes), fc.array(anyChoices(notes), {minLength: 1})),
);
const sectionsFor = (notes, choices) =>
  writeSections(
    toRequest({...firstChoices(), ...choices}, items, notes, 'Aoba'),
    TODAY,
  );

test('each chosen note is in the draft as typed, and nothing private is', () =>
  fc.assert(
    fc.property(anyRun, ([notes, [choices]]) => {
      const text = joinSections(sectionsFor(notes, choices));
      for (const note of notes) {
        const chosen = !choices.leftOut.includes(note.id);
        expect(text.split('\n').includes(`- ${note.text}`)).toBe(chosen);
        expect(missingNotes(text, [note])).toEqual(chosen ? [] : [note]);
        expect(text.includes(note.reason)).toBe(chosen && choices.withReasons);
      }
      expect(text).not.toMatch(/SECRET|98,?765|\n\n\n/);
    }),
  ));

test('after any run of choices, the draft is the template with the user’s edits', () =>
  fc.assert(
    fc.property(anyRun, ([notes, run]) => {
      const edited = text => `${text.replace('Hello Aoba,', 'Hi!')}\nRin`;
      const steps = run.map(choices => sectionsFor(notes, choices));
      const first = freshDraft(steps[0]);
      const {text} = steps.reduce(followChoices, {
        ...first,
        text: edited(first.text),
      });
      expect(text).toBe(edited(joinSections(steps.at(-1))));
    }),
  ));

test('Add brings every note back, whatever lines were deleted', () =>
  fc.assert(
    fc.property(anyNotes, fc.infiniteStream(fc.boolean()), (notes, keep) => {
      const draft = freshDraft(sectionsFor(notes));
      let text = draft.text
        .split('\n')
        .filter(() => keep.next().value)
        .join('\n');
      for (const note of missingNotes(text, notes)) {
        text = addNote({...draft, text}, note, notes, false);
      }
      expect(missingNotes(text, notes)).toEqual([]);
    }),
  ));

describe('the check for reasons', () => {
  const notes = [
    aNote('Rash creams', {reason: 'Rash'}),
    aNote('Wax', {reason: 'ingredients'}),
    aNote('染料', {reason: 'かゆみ'}),
  ];
  const template = joinSections(sectionsFor(notes));
  const reasons = watchReasons(notes, template);

  test('passes the template’s own words, and longer words', () => {
    expect(reasons.find(`${template}\nI had a crash.`)).toEqual([]);
  });

  test.each([
    ['I get a RASH.', 'Rash', '\nI get a .'],
    ['前回かゆみが出ました', 'かゆみ', '\n前回が出ました'],
    ['  Reason: One since reworded', 'One since reworded', ''],
  ])('finds and removes the one in “%s”', (line, reason, left) => {
    expect(reasons.find(`${template}\n${line}`)).toEqual([reason]);
    expect(reasons.remove(`${template}\n${line}`, reason)).toBe(
      template + left,
    );
  });
});
