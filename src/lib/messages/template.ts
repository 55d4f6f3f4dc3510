import type {AvoidNote, AvoidType} from '../../models/avoidNote';
import type {CareItem} from '../../models/careItem';
import type {Day} from '../../models/fields';
import {oneLine} from '../text';
import {listOf, longDay} from '../words';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'] as const;
export const MOST_DATES = 3;

export interface PreferredDate {
  day: Day;
  time?: (typeof TIMES_OF_DAY)[number];
}

/** All that may go into a message. Prices and private notes have no place here. */
export interface Request {
  shopName?: string;
  services: readonly Pick<CareItem, 'title' | 'content'>[];
  notes: readonly AvoidNote[];
  withReasons: boolean;
  dates: readonly PreferredDate[];
}

export const SECTION_ORDER = [
  'greeting',
  'services',
  'ingredient',
  'care',
  'dates',
  'closing',
] as const;
export type SectionName = (typeof SECTION_ORDER)[number];
/** The text of each section. One with nothing to say is empty. */
export type Sections = Record<SectionName, string>;

export const AVOID_HEADINGS = {
  ingredient: [
    'Please avoid this ingredient:',
    'Please avoid these ingredients:',
  ],
  care: [
    'Please avoid this kind of care:',
    'Please avoid these kinds of care:',
  ],
};
export const avoidHeading = (type: AvoidType, count: number) =>
  AVOID_HEADINGS[type][count > 1 ? 1 : 0]!;

/** A note always has a line to itself, which is how the check finds it. */
export const noteLines = ({text, reason}: AvoidNote, withReasons: boolean) => [
  `- ${oneLine(text)}`,
  ...(withReasons && reason ? [`  Reason: ${oneLine(reason)}`] : []),
];

/** Matches the prefix of the reason line that `noteLines` writes. */
export const REASON_LABEL = /^\s+Reason:\s*/;

function servicesSection({services}: Request) {
  const named = services.map(({title, content}) =>
    oneLine(content ? `${title} (${content})` : title),
  );
  if (named.length > 1) {
    // Numbered, so that a service is never taken for an avoid note.
    const lines = named.map((service, i) => `${i + 1}. ${service}`);
    return ['I would like to book the following, please:', ...lines].join('\n');
  }
  const stop = /[.!?。！？]$/.test(named.join('')) ? '' : '.';
  return named[0]
    ? `I would like to book an appointment, please: ${named[0]}${stop}`
    : '';
}

function avoidSection({notes, withReasons}: Request, type: AvoidType) {
  const listed = notes.filter(note => note.type === type);
  const lines = listed.flatMap(note => noteLines(note, withReasons));
  return lines.length > 0
    ? [avoidHeading(type, listed.length), ...lines].join('\n')
    : '';
}

function datesSection({dates}: Request, today: Day) {
  const named = dates.map(
    ({day, time}) => longDay(day, today) + (time ? ` in the ${time}` : ''),
  );
  if (named.length > 1) {
    return `My preferred dates are ${listOf(named, 'or')}.`;
  }
  return named[0] ? `My preferred date is ${named[0]}.` : '';
}

export const writeSections = (request: Request, today: Day): Sections => ({
  greeting: request.shopName ? `Hello ${oneLine(request.shopName)},` : 'Hello,',
  services: servicesSection(request),
  ingredient: avoidSection(request, 'ingredient'),
  care: avoidSection(request, 'care'),
  dates: datesSection(request, today),
  closing: 'Thank you.',
});

export const joinSections = (sections: Sections) =>
  SECTION_ORDER.map(name => sections[name])
    .filter(Boolean)
    .join('\n\n');
