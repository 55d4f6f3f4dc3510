import {aNote} from '../../dev/sample/builders';
import {control, flip, launch, pickDay, shows, tap, type} from '../support/app';
import {
  colour,
  dye,
  editMessage,
  getMessage,
  haircut,
  openComposer,
  shop,
} from '../support/composer';

test('from a shop, Copy takes the edited text, and nothing is dialled, opened or shared', async () => {
  const app = await launch({
    shops: [shop],
    careItems: [colour, haircut],
    avoidNotes: [dye],
  });
  await tap('Body', 'tab');
  await tap(/^Shops/);
  await tap(/^Salon Aoba/);
  await tap('Message');
  await editMessage('Thank you.', 'Many thanks, Rin');
  await tap('Copy');

  const text = `Hello Salon Aoba,

I would like to book an appointment, please: Haircut (just a trim).

Please avoid this ingredient:
- Diamine dye

Many thanks, Rin`;
  expect(app.phone.getState().handOffs).toEqual([{kind: 'copy', text}]);
  expect(shows('Copied')).toBe(true);
});

test('each choice rewrites its own section and keeps edits elsewhere', async () => {
  await openComposer([dye, aNote('Hot water', {type: 'care'})], /^Colour/);
  await editMessage('Hello Salon Aoba,', 'Hi Mika,');
  await tap('Haircut', 'checkbox');
  await tap('Hot water', 'checkbox');
  await flip('Include my reasons');
  await tap('Sat 9 Jan');
  await tap('Morning');
  await tap('Add a date');
  await pickDay('2027-01-12');

  expect(getMessage()).toBe(`Hi Mika,

I would like to book the following, please:
1. Colour
2. Haircut (just a trim)

Please avoid this ingredient:
- Diamine dye
  Reason: Itchy scalp

My preferred dates are Saturday 9 January in the morning or Tuesday 12 January.

Thank you.`);
  expect(shows(/You left out 1 note/)).toBe(true);
});

test('a section that was edited is left alone, with an offer to rebuild that asks first', async () => {
  await openComposer([dye]);
  await editMessage('just a trim', 'short');
  await tap('Colour', 'checkbox');
  expect(getMessage()).toContain('Haircut (short)');
  expect(shows(/You edited the service/)).toBe(true);
  await tap('Rebuild from template, with your latest choices');
  await tap('Rebuild');
  expect(getMessage()).toContain('2. Colour');
});

test('a note counts only as its own line, and Copy and Share repeat the warning', async () => {
  const app = await openComposer([aNote('Alcohol'), aNote('Cetyl alcohol')]);
  const whole = getMessage();
  await editMessage('- Alcohol\n', '');
  expect(shows('Not in this message: Alcohol')).toBe(true);
  await tap('Share');
  await tap('Cancel');
  await tap('Copy');
  expect(shows('It leaves out Alcohol.')).toBe(true);

  await tap('Add, Alcohol');
  await tap('Share');
  expect(app.phone.getState().handOffs.slice(1)).toEqual([
    {kind: 'share', text: whole},
  ]);
});

test('a reason left in an edited list is named once reasons go off, with Remove', async () => {
  await openComposer([dye]);
  await flip('Include my reasons');
  await editMessage('Please avoid this ingredient:', 'None of this, please:');
  await flip('Include my reasons');
  await tap('Remove, Itchy scalp');
  expect(getMessage()).toContain(
    'None of this, please:\n- Diamine dye\n\nThank you.',
  );
});

test('a note added without leaving joins the message', async () => {
  await openComposer([]);
  await tap('Add a note');
  await type('What to avoid', 'エタノール');
  await type('Reason', 'Stings');
  await tap('Save');
  expect(getMessage()).toContain(
    'Please avoid this ingredient:\n- エタノール\n\nThank you.',
  );
});

test('a resumed draft is checked against today’s notes, and saves over itself', async () => {
  const app = await openComposer([dye]);
  await editMessage('Thank you.', 'See you soon');
  await tap('Save draft');
  await tap('Back');
  await tap('Message');
  expect(getMessage()).toContain('Thank you.');
  await tap('Add a note');
  await type('What to avoid', 'Menthol');
  await tap('Save');

  await tap(/^Saved today/);
  expect(shows('Not in this message: Menthol')).toBe(true);
  await tap('Add, Menthol');
  await tap('Save draft');
  expect((await app.stored()).messageDrafts).toMatchObject([
    {
      body: expect.stringContaining(
        'these ingredients:\n- Diamine dye\n- Menthol\n\nSee you soon',
      ),
    },
  ]);
  await tap(/^Delete draft/);
  expect((await app.stored()).messageDrafts).toEqual([]);
});

test('with 200 notes nothing is cut, the choices fold, and typing does not redraw them', async () => {
  const notes = Array.from({length: 200}, (_, i) =>
    aNote(`Ingredient number ${i}`),
  );
  const app = await openComposer(notes);
  const drawn = control('200 of 200 chosen').props;
  await editMessage('Thank you.', 'Thanks');
  expect(control('200 of 200 chosen').props).toBe(drawn);

  expect(control('Save draft')).toBeDisabled();
  expect(shows(/A saved draft holds up to 2,000 characters/)).toBe(true);
  await tap('Copy');
  expect(
    app.phone.getState().handOffs[0].text.match(/^- Ingredient/gm),
  ).toHaveLength(200);
});

test('the check says so when the notes could not be loaded', async () => {
  const app = await openComposer([dye]);
  app.storage.failReadsOf = 'avoidNotes';
  await app.relaunch();
  await tap(/^Haircut/);
  await tap('Message');
  expect(shows(/has not been checked against them/)).toBe(true);
});

test('leaving with a typed service asks first', async () => {
  await openComposer([]);
  await tap('Add a service');
  await type('Service', 'Head spa');
  await tap('Add');
  await tap('Back');
  expect(shows('Discard your changes?')).toBe(true);
});

test('a message takes at most three preferred dates', async () => {
  await openComposer([]);
  for (const day of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    await tap('Add a date');
    await pickDay(day);
  }
  expect(shows('Add a date')).toBe(false);
});
