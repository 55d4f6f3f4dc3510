import {nextAfter} from '../../src/lib/care/cycle';
import {addDays, endOfMonth, startOfMonth} from '../../src/lib/dates';
import type {AreaKey, CareItem} from '../../src/models/careItem';
import type {Records} from '../../src/models/collections';
import type {CompletionLog} from '../../src/models/completionLog';
import type {Day} from '../../src/models/fields';
import type {Shop} from '../../src/models/shop';
import {
  aNote,
  aShop,
  anEvent,
  anItem,
  every,
  logsFor,
  recordsOf,
} from './builders';

const at = (shop: Shop, priceYen: number | null) =>
  ({kind: 'shop', shopId: shop.id, priceYen} as const);

/** Someone a few months back into their routine, with a concert ahead. */
export function sampleRecords(today: Day): Records {
  const inDays = (days: number) => addDays(today, days);
  const salon = aShop('Salon Aoba', {
    phone: '03-0000-0101',
    bookingUrl: 'https://salon-aoba.example/book',
    note: 'Ask for Mika. Closed on Tuesdays.',
  });
  const nails = aShop('Nail Hana', {bookingUrl: 'https://nail-hana.example'});
  const dentist = aShop('Sakura Dental Clinic', {phone: '03-0000-0102'});
  const concert = anEvent('Winter concert', inDays(37));
  const prep = {eventId: concert.id, nextDate: inDays(30)};

  const careItems: CareItem[] = [];
  const completionLogs: CompletionLog[] = [];
  function add(
    areaId: AreaKey,
    title: string,
    fields: Partial<CareItem>,
    daysAgo: number[] = [],
  ) {
    const item = anItem(title, {areaId, priceYen: 0, ...fields});
    const days = daysAgo.map(ago => inDays(-ago));
    item.nextDate ??= days.length > 0 ? nextAfter(item, days.at(-1)!) : null;
    careItems.push(item);
    completionLogs.push(...logsFor(item, days));
  }

  add(
    'hair',
    'Haircut',
    {...every(42), ...at(salon, 5500), content: 'Just a trim'},
    [228, 183, 138, 93, 47],
  );
  add('hair', 'Hair mask', {repeat: 'weekly', priceYen: 400}, [18, 11, 4]);
  add(
    'hair',
    'Root colour',
    {
      ...every(56),
      ...at(salon, 7700),
      ...prep,
      nextDate: inDays(29),
      dateLocked: true,
    },
    [83, 27],
  );
  add('hair', 'Head spa', {repeat: 'monthly', ...at(salon, null)});
  add('face', 'Sunscreen', {repeat: 'daily'}, [6, 5, 3, 2, 1, 0]);
  add('face', 'Clay mask', every(10), [29, 19, 9]);
  add('face', 'Facial', {kind: 'shop', priceYen: null, ...prep});
  add('brows', 'Brow shaping', {...at(salon, 3300), ...prep});
  add('teeth', 'Dental cleaning', {...every(180), ...at(dentist, null)}, [160]);
  add(
    'teeth',
    'Whitening strips',
    {priceYen: 1500, eventId: concert.id, prepDone: true, archived: true},
    [2],
  );
  add(
    'hands',
    'Gel nails',
    {...every(21), ...at(nails, 6500), content: 'Soak-off and one colour'},
    [63, 42, 21],
  );
  add('hands', 'Cuticle oil', every(4), [9, 5, 1]);
  add('bodySkin', 'Body scrub', every(14), [20, 6]);
  add('hairRemoval', 'Shave legs', every(5), [12, 7, 2]);
  add('hygiene', 'Wash make-up brushes', every(14), [17, 3]);
  add(
    'wholeBody',
    'Evening walk',
    {kind: 'exercise', repeat: 'daily'},
    [8, 7, 5, 3, 2, 1],
  );
  add(
    'wholeBody',
    'Yoga',
    {kind: 'exercise', repeat: 'weekly', notes: 'The 20-minute evening flow'},
    [17, 10, 3],
  );
  add('wholeBody', 'Personal training', {kind: 'exercise', priceYen: 8800});

  return recordsOf({
    careItems,
    completionLogs,
    shops: [salon, nails, dentist],
    avoidNotes: [
      aNote('Diamine dye (PPD)', {reason: 'Itchy scalp last spring'}),
      aNote('Menthol'),
      aNote('Razor on the neck', {type: 'care', reason: 'Leaves a rash'}),
      aNote('Very hot water', {type: 'care'}),
    ],
    events: [concert],
    budgets: [
      {
        amountYen: 20000,
        mode: 'month',
        periodStart: startOfMonth(today),
        periodEnd: endOfMonth(today),
      },
    ],
  });
}
