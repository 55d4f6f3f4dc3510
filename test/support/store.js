import {recordsOf} from '../../dev/sample/builders';
import {createStandIns} from '../../dev/standIns/createStandIns';
import {createAppStore} from '../../src/store';
import {storageWith, storedIn} from './storage';

/** The stand-ins, over storage that holds the given records. */
export async function pretendPhone({
  settings,
  phone: answers,
  storage: given,
  ...records
} = {}) {
  const storage = given ?? (await storageWith(recordsOf(records, settings)));
  const {phone, services} = createStandIns(answers);
  const files = {save: jest.fn(async () => 'saved'), open: jest.fn()};
  return {
    phone,
    storage,
    files,
    services: {...services, storage, files},
    stored: () => storedIn(storage),
    offerFile: text => files.open.mockResolvedValue({kind: 'text', text}),
    exportedText: () => files.save.mock.lastCall[1],
  };
}

/** The app's actions and state, without its screens. */
export async function openStore(setup) {
  const pretend = await pretendPhone(setup);
  const store = createAppStore(pretend.services, () => {});
  await store.actions.load();
  const data = store.state.getState;
  return {
    ...pretend,
    ...store.actions,
    start: store.start,
    data,
    item: ({id}) => data().careItems.find(item => item.id === id),
    logs: ({id}) => data().history.get(id) ?? [],
  };
}
