import * as records from '../lib/messages/records';
import type {Core} from './core';

export const createMessageActions = ({action}: Core) => ({
  saveNote: action(records.saveNote),
  deleteNote: action(records.deleteNote),
  restoreNote: action(records.restoreNote),
  saveShop: action(records.saveShop),
  deleteShop: action(records.deleteShop),
  saveDraft: action(records.saveDraft),
  deleteDraft: action(records.deleteDraft),
});
