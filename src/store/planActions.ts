import {setBudget} from '../lib/budget';
import * as events from '../lib/events/rules';
import type {Core} from './core';

export const createPlanActions = ({action}: Core) => ({
  addEvent: action(events.addEvent),
  editEvent: action(events.editEvent),
  editPlan: action(events.editPlan),
  deleteEvent: action(events.deleteEvent),
  setBudget: action(setBudget),
});
