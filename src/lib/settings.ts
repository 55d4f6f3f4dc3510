import type {Settings} from '../models/settings';
import type {Change} from './change';
import type {World} from './data';

export const changeSettings = (
  world: World,
  patch: Partial<Settings>,
): Change => ({settings: {put: [{...world.settings, ...patch}]}});
