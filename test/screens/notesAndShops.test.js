import {screen} from '@testing-library/react-native';
import {aNote, aShop, anItem, nextId} from '../../dev/sample/builders';
import {control, launch, openMenu, shows, tap, type} from '../support/app';

async function open(list, setup) {
  const app = await launch(setup);
  await tap('Body', 'tab');
  await tap(list);
  return app;
}

test('a repeat of an existing note is caught, in any case or width', async () => {
  await open(/^Avoid notes/, {avoidNotes: [aNote('Menthol')]});
  await tap('Add a note');
  await type('What to avoid', ' ｍｅｎｔｈｏｌ ');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    '“Menthol” is already in your notes',
  );
});

test('a note can be edited, deleted and brought back', async () => {
  const note = aNote('Razor');
  const app = await open(/^Avoid notes/, {avoidNotes: [note]});
  await tap('Razor');
  await tap('Care', 'radio');
  await tap('Save');
  await tap('Razor');
  await tap('Delete this note');
  expect(shows('Say it once')).toBe(true);
  await tap('Undo');
  expect((await app.stored()).avoidNotes).toEqual([{...note, type: 'care'}]);
});

test('Call and the booking page are off while empty, and only hand off', async () => {
  const app = await open(/^Shops/);
  await tap('Add a shop');
  expect(control('Call')).toBeDisabled();
  expect(control('Open booking page')).toBeDisabled();

  await type('Booking URL', 'example.com');
  await tap('Open booking page');
  expect(shows('Start the link with https:// or http://')).toBe(true);
  await type('Phone', '+81 (3) 0000-0000');
  await type('Booking URL', ' Https://aoba.example/Book ');
  await tap('Call');
  await tap('Open booking page');
  expect(app.phone.getState().handOffs.map(({text}) => text)).toEqual([
    'tel:+81300000000',
    'https://aoba.example/Book',
  ]);
});

test('a call that cannot be handed off offers to copy the number', async () => {
  const shop = aShop('Aoba', {phone: '03-0000-0000'});
  const app = await launch({
    shops: [shop],
    careItems: [anItem('Haircut', {shopId: shop.id, nextDate: '2027-01-07'})],
    phone: {handOffsFail: true},
  });
  await openMenu('Haircut');
  await tap('Call');
  expect(shows('The dialler could not be opened')).toBe(true);
  await tap('Copy');
  expect(app.phone.getState().handOffs).toEqual([
    {kind: 'copy', text: '03-0000-0000'},
  ]);
});

test('the item editor creates a shop in place and keeps what was typed', async () => {
  const app = await launch();
  await tap('Add a care item');
  await type('Title', 'Haircut');
  await tap('Shop, None');
  await tap('New shop');
  await type('Name', 'Aoba');
  await tap('Save');
  await tap('Save');
  const {shops, careItems} = await app.stored();
  expect(careItems).toMatchObject([
    {title: 'Haircut', kind: 'shop', shopId: shops[0].id},
  ]);
});

test('deleting a shop keeps its items, and its drafts pass to the composer with no shop', async () => {
  const shop = aShop('Aoba');
  const draft = {
    id: nextId(),
    shopId: shop.id,
    body: 'Hello again',
    updatedAt: '2027-01-06T09:00:00Z',
  };
  const app = await open(/^Shops/, {
    shops: [shop],
    careItems: [anItem('Haircut', {shopId: shop.id})],
    messageDrafts: [draft],
  });
  await tap(/^Aoba/);
  await tap('Delete shop');
  await tap('Delete');
  expect(await app.stored()).toMatchObject({
    shops: [],
    careItems: [{shopId: null}],
  });

  await tap('Back');
  await tap(/^Avoid notes/);
  await tap('Compose a message');
  await tap(/^Saved yesterday/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello again');
});

describe('imported notes with the same text', () => {
  const avoidNotes = [
    aNote('Wax'),
    aNote('Wax', {type: 'care', reason: 'Burns'}),
  ];

  test('can be edited', async () => {
    const app = await open(/^Avoid notes/, {avoidNotes});
    await tap(/Burns/);
    await type('Reason', 'Stings');
    await tap('Save');
    expect((await app.stored()).avoidNotes[1].reason).toBe('Stings');
  });

  test('are restored by Undo', async () => {
    const app = await open(/^Avoid notes/, {avoidNotes});
    await tap(/Burns/);
    await tap('Delete this note');
    await tap('Undo');
    expect((await app.stored()).avoidNotes).toEqual(avoidNotes);
  });
});
