import type {Services} from '../services';
import {billing} from './billing';
import {clock} from './clock';
import {files} from './files';
import {handOffs} from './handOffs';
import {notifier} from './notifier';
import {Picker} from './Picker';
import {storage} from './storage';
import {systemTheme} from './systemTheme';

export const services: Services = {
  storage,
  clock,
  billing,
  notifier,
  files,
  handOffs,
  systemTheme,
  Picker,
};
