import {markDone, removeLog} from '../lib/care/done';
import * as items from '../lib/care/items';
import type {Core} from './core';

export const createCareActions = ({action}: Core) => ({
  addItem: action(items.addItem),
  addItems: action(items.addItems),
  editItem: action(items.editItem),
  moveItem: action(items.moveItem),
  skipItem: action(items.skipItem),
  adoptRhythm: action(items.adoptRhythm),
  setPrice: action(items.setPrice),
  archiveItem: action(items.archiveItem),
  resumeItem: action(items.resumeItem),
  deleteItem: action(items.deleteItem),
  markDone: action(markDone),
  removeLog: action(removeLog),
});
