import {aNote} from '../../dev/sample/builders';
import {flip, shows, tap} from '../support/app';
import {editMessage, getMessage, openComposer} from '../support/composer';

const notes = [
  aNote('Alcohol'),
  aNote('Menthol'),
  aNote('Retinol', {reason: 'Pregnant'}),
];

describe('a note that is deselected after its list was edited', () => {
  let app;
  beforeEach(async () => {
    app = await openComposer(notes);
    await flip('Include my reasons');
    await editMessage('Pregnant', 'Pregnant, 8 weeks');
    await tap('Retinol', 'checkbox');
  });

  test('is reported as still in the message', () => {
    expect(shows('Left out, but still in this message: Retinol')).toBe(true);
    expect(shows(/You left out/)).toBe(false);
  });

  test('makes Share ask first', async () => {
    await tap('Share');
    expect(shows(/It still lists Retinol/)).toBe(true);
    expect(app.phone.getState().handOffs).toEqual([]);
  });

  test('is removed together with its reason', async () => {
    await tap('Remove, Retinol');
    expect(getMessage()).toContain('- Alcohol\n- Menthol\n\nThank you.');
  });

  test('leaves no warning once it is removed', async () => {
    await tap('Remove, Retinol');
    expect(shows(/You edited/)).toBe(false);
  });
});

test('a reworded reason is reported when reasons are switched off', async () => {
  await openComposer(notes);
  await flip('Include my reasons');
  await editMessage('Reason: Pregnant', 'as I am expecting');
  await flip('Include my reasons');
  expect(shows(/You edited the ingredient list/)).toBe(true);
});

test('a reason that occurs in an item’s content is reported', async () => {
  await openComposer([aNote('Clippers', {reason: 'Just a trim'})]);
  expect(shows('A private reason is in this message: Just a trim')).toBe(true);
});

test('Add does not leave a reason under another note', async () => {
  await openComposer(notes);
  await flip('Include my reasons');
  const expected = getMessage();
  await editMessage('- Retinol\n', '');
  await tap('Add, Retinol');
  expect(getMessage()).toBe(expected);
});

test('Share asks first when the notes could not be loaded', async () => {
  const app = await openComposer(notes);
  app.storage.failReadsOf = 'avoidNotes';
  await app.relaunch();
  await tap(/^Haircut/);
  await tap('Message');
  await tap('Share');
  expect(shows('Share it as it is?')).toBe(true);
});
