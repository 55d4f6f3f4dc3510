import {screen} from '@testing-library/react-native';
import {aNote, aShop, anItem} from '../../dev/sample/builders';
import {control, flip, launch, pickDay, shows, tap, type} from '../support/app';

const shop = aShop('Salon Aoba', {
  phone: '03-0000-0000',
  note: 'Rude receptionist',
});
const atShop = {
  kind: 'shop',
  shopId: shop.id,
  priceYen: 5500,
  notes: 'Thinning on top',
};
const haircut = anItem('Haircut', {
  ...atShop,
  content: 'just a trim',
  nextDate: '2027-01-02',
});
const colour = anItem('Colour', {...atShop, nextDate: '2027-01-09'});
const dye = aNote('Diamine dye', {reason: 'Itchy scalp'});

const message = () => screen.getByLabelText('Message').props.value;
const edit = (from, to) => type('Message', message().replace(from, to));

async function compose(avoidNotes, title = /^Haircut/) {
  const app = await launch({
    shops: [shop],
    careItems: [colour, haircut],
    avoidNotes,
  });
  await tap(title);
  await tap('Message');
  return app;
}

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
  await edit('Thank you.', 'Many thanks, Rin');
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
  await compose([dye, aNote('Hot water', {type: 'care'})], /^Colour/);
  await edit('Hello Salon Aoba,', 'Hi Mika,');
  await tap('Haircut', 'checkbox');
  await tap('Hot water', 'checkbox');
  await flip('Include my reasons');
  await tap('Sat 9 Jan');
  await tap('Morning');
  await tap('Add a date');
  await pickDay('2027-01-12');

  expect(message()).toBe(`Hi Mika,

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
  await compose([dye]);
  await edit('just a trim', 'short');
  await tap('Colour', 'checkbox');
  expect(message()).toContain('Haircut (short)');
  expect(shows(/You edited the service/)).toBe(true);
  await tap('Rebuild from template, with your latest choices');
  await tap('Rebuild');
  expect(message()).toContain('2. Colour');
});

test('a note counts only as its own line, and Copy and Share repeat the warning', async () => {
  const app = await compose([aNote('Alcohol'), aNote('Cetyl alcohol')]);
  const whole = message();
  await edit('- Alcohol\n', '');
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
  await compose([dye]);
  await flip('Include my reasons');
  await edit('Please avoid this ingredient:', 'None of this, please:');
  await flip('Include my reasons');
  await tap('Remove, Itchy scalp');
  expect(message()).toContain(
    'None of this, please:\n- Diamine dye\n\nThank you.',
  );
});

test('a note added without leaving joins the message', async () => {
  await compose([]);
  await tap('Add a note');
  await type('What to avoid', 'エタノール');
  await type('Reason', 'Stings');
  await tap('Save');
  expect(message()).toContain(
    'Please avoid this ingredient:\n- エタノール\n\nThank you.',
  );
});

test('a resumed draft is checked against today’s notes, and saves over itself', async () => {
  const app = await compose([dye]);
  await edit('Thank you.', 'See you soon');
  await tap('Save draft');
  await tap('Back');
  await tap('Message');
  expect(message()).toContain('Thank you.');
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
  const app = await compose(notes);
  const drawn = control('200 of 200 chosen').props;
  await edit('Thank you.', 'Thanks');
  expect(control('200 of 200 chosen').props).toBe(drawn);

  expect(control('Save draft')).toBeDisabled();
  expect(shows(/A saved draft holds up to 2,000 characters/)).toBe(true);
  await tap('Copy');
  expect(
    app.phone.getState().handOffs[0].text.match(/^- Ingredient/gm),
  ).toHaveLength(200);
});

test('the check says so when the notes could not be loaded', async () => {
  const app = await compose([dye]);
  app.storage.failReadsOf = 'avoidNotes';
  await app.relaunch();
  await tap(/^Haircut/);
  await tap('Message');
  expect(shows(/has not been checked against them/)).toBe(true);
});
