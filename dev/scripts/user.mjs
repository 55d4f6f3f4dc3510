/** Creates an in-memory file for a file chooser. */
export const createFile = text => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

/** Drives the preview by role and accessible name, for tests, screenshots and the benchmark. */
export function createUser(page) {
  const getControl = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true});
  const tapControl = (name, role) => getControl(name, role).click();

  return {
    getControl,
    tapControl,
    openTab: name => tapControl(name, 'tab'),
    typeText: (label, text) => getControl(label, 'textbox').fill(text),

    /** Taps Import and answers the file chooser with `file`, a path or a result of `createFile`. */
    async selectImportFile(file) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapControl('Import'),
      ]);
      await fileChooser.setFiles(file);
    },
  };
}
