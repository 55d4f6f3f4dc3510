import type {Files} from '../../src/services/files';

/** Export downloads, and Import opens the browser's file chooser. */
export const browserFiles: Files = {
  async save(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  async open(maxBytes) {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return {kind: 'cancelled'};
    }
    return file.size > maxBytes
      ? {kind: 'tooLarge'}
      : {kind: 'text', text: await file.text()};
  },
};
