import type {Figure} from '../../lib/budget';

export const FIGURES: Record<Figure, {name: string; meaning: string}> = {
  planned: {
    name: 'Planned',
    meaning:
      'Care with its next date in the period, and repeating care already done in it, at today’s prices.',
  },
  undecided: {
    name: 'Undecided',
    meaning: 'Care in the period that has no price yet, and so adds nothing.',
  },
  oneOffs: {
    name: 'One-off care already done',
    meaning:
      'Care that happens once leaves Planned when it is done. It still cost this much.',
  },
  laterRepeats: {
    name: 'Later repeats this period',
    meaning:
      'Planned counts each item’s next date. These are the further times expected, with any care still owed from before.',
  },
};
