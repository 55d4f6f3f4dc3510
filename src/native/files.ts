import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {Files} from '../services/files';

const {fs} = BlobUtil;

const pathOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));

/** A temporary copy holds every record, so none is left behind. */
const discard = (paths: string[]) =>
  Promise.allSettled(paths.map(path => fs.unlink(path)));

function unlessCancelled(error: unknown) {
  if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return 'cancelled' as const;
}

export const files: Files = {
  async save(name, text) {
    // iOS names the export after this file.
    const path = `${fs.dirs.CacheDir}/${name}`;
    try {
      await fs.writeFile(path, text, 'utf8');
      const [saved] = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType: 'application/json',
        copy: true,
      });
      if (saved.error) {
        throw new Error(saved.error);
      }
      return 'saved';
    } catch (error) {
      return unlessCancelled(error);
    } finally {
      await discard([path]);
    }
  },

  async open(maxBytes) {
    const temporary: string[] = [];
    try {
      // Any type is allowed, since Android can grey out a .json file. The mode
      // must be "import": on iOS keepLocalCopy moves the file that it is given.
      const [picked] = await pick({mode: 'import'});
      if (Platform.OS === 'ios') {
        temporary.push(pathOf(picked.uri));
      }
      if ((picked.size ?? 0) > maxBytes) {
        return {kind: 'tooLarge'};
      }
      const [copy] = await keepLocalCopy({
        files: [{uri: picked.uri, fileName: 'import.json'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(copy.copyError);
      }
      const path = pathOf(copy.localUri);
      temporary.push(path);
      // Some providers give no size until the file has been copied.
      if ((await fs.stat(path)).size > maxBytes) {
        return {kind: 'tooLarge'};
      }
      // For bytes that are not UTF-8, iOS gives nothing where Android gives U+FFFD.
      return {
        kind: 'text',
        text: (await fs.readFile(path, 'utf8')) ?? '\ufffd',
      };
    } catch (error) {
      return {kind: unlessCancelled(error)};
    } finally {
      await discard(temporary);
    }
  },
};
