import type {AreaKey, CareKind, ItemDetails, Repeat} from '../models/careItem';

export type Starter = Pick<
  ItemDetails,
  'areaId' | 'title' | 'kind' | 'repeat' | 'intervalDays' | 'priceYen'
>;

type Example = [title: string, kind: CareKind, every: Repeat | number];

const inArea = (areaId: AreaKey, examples: Example[]) =>
  examples.map(
    ([title, kind, every]): Starter => ({
      areaId,
      title,
      kind,
      repeat: typeof every === 'number' ? 'everyNDays' : every,
      intervalDays: typeof every === 'number' ? every : null,
      priceYen: kind === 'shop' ? null : 0,
    }),
  );

/** Offered, never pre-loaded. The intervals are examples, not advice. */
export const STARTERS: Starter[] = [
  ...inArea('hair', [
    ['Haircut', 'shop', 42],
    ['Hair colour', 'shop', 56],
    ['Hair mask', 'home', 'weekly'],
    ['Head spa', 'shop', 'monthly'],
  ]),
  ...inArea('face', [
    ['Sunscreen', 'home', 'daily'],
    ['Evening skincare', 'home', 'daily'],
    ['Face mask', 'home', 'weekly'],
    ['Facial', 'shop', 'monthly'],
  ]),
  ...inArea('brows', [
    ['Tidy brows', 'home', 14],
    ['Brow shaping', 'shop', 'monthly'],
    ['Lash lift', 'shop', 42],
  ]),
  ...inArea('teeth', [
    ['Floss', 'home', 'daily'],
    ['New toothbrush', 'home', 'monthly'],
    ['Dental cleaning', 'shop', 180],
  ]),
  ...inArea('hands', [
    ['Trim nails', 'home', 10],
    ['Hand cream', 'home', 'daily'],
    ['Gel nails', 'shop', 21],
  ]),
  ...inArea('bodySkin', [
    ['Body lotion', 'home', 'daily'],
    ['Body scrub', 'home', 14],
    ['Long bath', 'home', 'weekly'],
  ]),
  ...inArea('hairRemoval', [
    ['Shave', 'home', 3],
    ['New razor blade', 'home', 14],
    ['Waxing', 'shop', 28],
  ]),
  ...inArea('feet', [
    ['Trim toenails', 'home', 21],
    ['Heel care', 'home', 'weekly'],
    ['Pedicure', 'shop', 42],
  ]),
  ...inArea('hygiene', [
    ['Fresh pillowcase', 'home', 'weekly'],
    ['Wash brushes and combs', 'home', 14],
    ['Restock deodorant', 'home', 60],
  ]),
  ...inArea('wholeBody', [
    ['Walking', 'exercise', 'daily'],
    ['Stretching', 'exercise', 2],
    ['Yoga', 'exercise', 'weekly'],
  ]),
  // These are paid for, so their price starts undecided, as a shop's does.
  ...inArea('wholeBody', [
    ['Gym session', 'exercise', 'weekly'],
    ['Personal training', 'exercise', 14],
  ]).map(starter => ({...starter, priceYen: null})),
];
