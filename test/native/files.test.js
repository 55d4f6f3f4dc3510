import {runOn} from './fakeLibraries';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {disk, fs} from 'react-native-blob-util';
import {files} from '../../src/native/files';

const CANCEL = {code: 'OPERATION_CANCELED'};

function offer(text, size = text.length) {
  disk.set('/inbox/私の backup.json', text);
  pick.mockResolvedValue([
    {uri: encodeURI('file:///inbox/私の backup.json'), size},
  ]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    disk.set(`/app cache/1/${fileName}`, text);
    return [{status: 'success', localUri: `file:///app%20cache/1/${fileName}`}];
  });
}

afterEach(() => expect([...disk.keys()]).toEqual([]));

test('saving hands the dialog a named, encoded copy', async () => {
  let handedOver;
  saveDocuments.mockImplementation(async () => {
    handedOver = disk.get('/app cache/kempt.json');
    return [{error: null}];
  });
  expect(await files.save('kempt.json', '{}')).toBe('saved');
  expect(handedOver).toBe('{}');
  expect(saveDocuments.mock.lastCall).toMatchObject([
    {sourceUris: ['file:///app%20cache/kempt.json'], copy: true},
  ]);
});

describe('saving on Android', () => {
  function setSavedContent(text) {
    keepLocalCopy.mockImplementation(async () => {
      disk.set('/copy.json', text);
      return [{status: 'success', localUri: 'file:///copy.json'}];
    });
  }

  beforeEach(() => {
    runOn('android');
    saveDocuments.mockResolvedValue([
      {uri: 'content://documents/1', error: null},
    ]);
  });

  test('succeeds when the document has the expected size', async () => {
    setSavedContent('{}');
    expect(await files.save('kempt.json', '{}')).toBe('saved');
  });

  test('fails when an overwritten document was not truncated', async () => {
    setSavedContent('{}old bytes');
    await expect(files.save('kempt.json', '{}')).rejects.toThrow(
      'has 11 bytes, expected 2',
    );
  });
});

test('a cancel is no failure', async () => {
  saveDocuments.mockRejectedValue(CANCEL);
  pick.mockRejectedValue(CANCEL);
  expect(await files.save('kempt.json', '{}')).toBe('cancelled');
  expect(await files.open(9)).toEqual({kind: 'cancelled'});
});

test('an error inside a result is a failure', async () => {
  saveDocuments.mockResolvedValue([{error: 'Disk full'}]);
  await expect(files.save('kempt.json', '{}')).rejects.toThrow('Disk full');
  offer('{}');
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Offline'}]);
  await expect(files.open(9)).rejects.toThrow('Offline');
});

test('opening reads a file of any name', async () => {
  offer('{}');
  expect(await files.open(9)).toEqual({kind: 'text', text: '{}'});
});

test.each([10, null])(
  'a large file whose size is given as %s is never read',
  async size => {
    offer('0123456789', size);
    expect(await files.open(9)).toEqual({kind: 'tooLarge'});
    expect(fs.readFile).not.toHaveBeenCalled();
  },
);
