import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Files} from './files';
import type {HandOffs} from './handOffs';
import type {Notifier} from './notifier';
import type {Picker} from './picker';
import type {Storage} from './storage';
import type {SystemTheme} from './systemTheme';

/** All that the app needs from the phone. An entry point hands it to App. */
export interface Services {
  storage: Storage;
  clock: Clock;
  billing: Billing;
  notifier: Notifier;
  files: Files;
  handOffs: HandOffs;
  systemTheme: SystemTheme;
  Picker: Picker;
}
