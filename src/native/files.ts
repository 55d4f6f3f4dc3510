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

const convertUriToPath = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));

const readFileSize = async (path: string) => (await fs.stat(path)).size;

/** Temporary files contain every record, so each one is deleted after use. */
const deleteFiles = (paths: string[]) =>
  Promise.allSettled(paths.map(path => fs.unlink(path)));

function rethrowUnlessCancelled(error: unknown) {
  if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
}

/** Copies the document at `uri` into the cache directory and returns the path of the copy. */
async function copyToCache(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'backup.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return convertUriToPath(copy.localUri);
}

/** Android can overwrite a document without truncating it, which leaves old bytes after the JSON. */
async function assertTruncated(uri: string, expectedBytes: number) {
  // A cloud provider may refuse to read back a document that it is still uploading.
  const path = await copyToCache(uri).catch(() => null);
  if (path === null) {
    return;
  }
  const actualBytes = await readFileSize(path).finally(() =>
    deleteFiles([path]),
  );
  if (actualBytes > expectedBytes) {
    throw new Error(
      `Saved document has ${actualBytes} bytes, expected ${expectedBytes}`,
    );
  }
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
      if (Platform.OS === 'android') {
        await assertTruncated(saved.uri, await readFileSize(path));
      }
      return 'saved';
    } catch (error) {
      rethrowUnlessCancelled(error);
      return 'cancelled';
    } finally {
      await deleteFiles([path]);
    }
  },

  async open(maxBytes) {
    const temporaryPaths: string[] = [];
    try {
      // Any type is allowed, since Android can disable a .json file. `mode` must be
      // "import": on iOS keepLocalCopy moves the file that it is given.
      const [picked] = await pick({mode: 'import'});
      if (Platform.OS === 'ios') {
        temporaryPaths.push(convertUriToPath(picked.uri));
      }
      if ((picked.size ?? 0) > maxBytes) {
        return {kind: 'tooLarge'};
      }
      const path = await copyToCache(picked.uri);
      temporaryPaths.push(path);
      // Some providers report no size until the file has been copied.
      if ((await readFileSize(path)) > maxBytes) {
        return {kind: 'tooLarge'};
      }
      // For invalid UTF-8, iOS returns null where Android returns U+FFFD.
      return {
        kind: 'text',
        text: (await fs.readFile(path, 'utf8')) ?? '\ufffd',
      };
    } catch (error) {
      rethrowUnlessCancelled(error);
      return {kind: 'cancelled'};
    } finally {
      await deleteFiles(temporaryPaths);
    }
  },
};
