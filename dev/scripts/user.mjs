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

    /** Taps Import and answers the file chooser with a file that contains `text`. */
    async selectImportFile(text) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapControl('Import'),
      ]);
      await fileChooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
  };
}
