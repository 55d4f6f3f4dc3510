import {createFile} from '../../dev/scripts/user.mjs';
import {createMaximumBackup} from './maximumBackup';

// Each entry is reached by opening `tab` (Today by default), then tapping each of `buttons`.

const EMPTY_SCREENS = {
  Today: {},
  'Starter items': {buttons: ['Browse starter items']},
  'Item editor with an error': {buttons: ['Add your first care item', 'Save']},
  Body: {tab: 'Body'},
  'Area list': {tab: 'Body', buttons: [/^Feet/]},
  Shops: {tab: 'Body', buttons: [/^Shops/]},
  'Shop editor with an error': {
    tab: 'Body',
    buttons: [/^Shops/, 'Add a shop', 'Save'],
  },
  'Avoid notes': {tab: 'Body', buttons: [/^Avoid notes/]},
  Composer: {tab: 'Body', buttons: [/^Avoid notes/, 'Compose a message']},
  Events: {tab: 'Events'},
  'Event editor': {tab: 'Events', buttons: ['Plan an event']},
  'Prep item dialog': {
    tab: 'Events',
    buttons: ['Plan an event', 'Create an item'],
  },
  Budget: {tab: 'Budget'},
  'Budget lines': {tab: 'Budget', buttons: [/^Planned/]},
  Settings: {tab: 'Settings'},
  'Time picker': {tab: 'Settings', buttons: [/^Time of day/]},
  'Disclaimer dialog': {tab: 'Settings', buttons: ['Disclaimer']},
  Privacy: {tab: 'Settings', buttons: ['Privacy']},
  'Import confirmation': {
    tab: 'Settings',
    runLastStep: user =>
      user.selectImportFile(createFile(createMaximumBackup())),
  },
  'Import error': {
    tab: 'Settings',
    runLastStep: user => user.selectImportFile(createFile('{')),
  },
};

const FULL_SCREENS = {
  Today: {},
  'Done toast': {buttons: [/^Done, Haircut/]},
  'Future day': {runLastStep: user => user.tapControl(/^Friday 8/, 'radio')},
  'Care item': {buttons: [/^Haircut/]},
  'Item menu': {buttons: [/^Haircut/, 'More actions']},
  'Move sheet': {buttons: [/^Haircut/, 'More actions', 'Move to another day']},
  'Undo dialog': {buttons: [/^Haircut/, 'More actions', 'Undo last done']},
  'Item editor': {buttons: [/^Haircut/, 'Edit']},
  'Area sheet': {buttons: [/^Haircut/, 'Edit', /^Area/]},
  'Date picker': {buttons: [/^Haircut/, 'Edit', /^Next date/]},
  'Shop sheet': {buttons: [/^Haircut/, 'Edit', /^Shop,/]},
  'New shop dialog': {buttons: [/^Haircut/, 'Edit', /^Shop,/, 'New shop']},
  'Delete item dialog': {buttons: [/^Haircut/, 'Edit', 'Delete']},
  History: {buttons: [/^Haircut/, 'Edit', 'History']},
  Composer: {buttons: [/^Haircut/, 'Message']},
  'Service dialog': {buttons: [/^Haircut/, 'Message', 'Add a service']},
  'Composer with warnings': {
    buttons: [/^Haircut/, 'Message', 'Save draft'],
    runLastStep: user => user.typeText('Message', 'Hello, it leaves a rash'),
  },
  Body: {tab: 'Body'},
  'Area list': {tab: 'Body', buttons: [/^Hair,/]},
  'Avoid notes': {tab: 'Body', buttons: [/^Avoid notes/]},
  'Note dialog': {tab: 'Body', buttons: [/^Avoid notes/, /^Diamine/]},
  Shops: {tab: 'Body', buttons: [/^Shops/]},
  'Shop editor': {tab: 'Body', buttons: [/^Shops/, /^Salon/]},
  Events: {tab: 'Events'},
  'Finished event': {tab: 'Events', buttons: [/^Gala/]},
  'Event editor': {tab: 'Events', buttons: [/^Winter/]},
  'Link items dialog': {
    tab: 'Events',
    buttons: [/^Winter/, 'Link an existing item'],
  },
  'Upgrade sheet': {tab: 'Events', buttons: ['Add an event']},
  Budget: {tab: 'Budget'},
  'Budget dialog': {tab: 'Budget', buttons: [/edit budget$/]},
  'Budget lines': {tab: 'Budget', buttons: [/^Planned/]},
  'Price dialog': {tab: 'Budget', buttons: [/^Planned/, /^Haircut/]},
};

async function openRoute(user, route) {
  await user.followRoute(route);
  await route.runLastStep?.(user);
}

async function openWithNoRecords(user, route) {
  await user.tapControl('OK');
  await openRoute(user, route);
}

async function openWithMaximumRecords(user, route) {
  await openWithNoRecords(user, EMPTY_SCREENS['Import confirmation']);
  await user.tapControl('Replace');
  await openRoute(user, route);
}

/** Every screen, sheet and dialog. `openScreen` navigates to it from a new install. */
export const SCREENS = [
  {name: 'First launch', openScreen: user => user.getControl('OK').waitFor()},
  ...Object.entries(EMPTY_SCREENS).map(([name, route]) => ({
    name: `${name}, empty`,
    openScreen: user => openWithNoRecords(user, route),
  })),
  ...Object.entries(FULL_SCREENS).map(([name, route]) => ({
    name: `${name}, full`,
    openScreen: user => openWithMaximumRecords(user, route),
  })),
];
