const ANIMATION_DURATION_MS = 800;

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
  const openTab = name => tapControl(name, 'tab');

  return {
    getControl,
    tapControl,
    openTab,
    typeText: (label, text) => getControl(label, 'textbox').fill(text),

    /** Opens `tab`, then taps each of `buttons`. */
    async followRoute({tab = 'Today', buttons = []}) {
      await openTab(tab);
      for (const name of buttons) {
        await tapControl(name);
      }
    },

    /** Moves the pointer off any control first, so that no hover state remains. */
    async waitForAnimations() {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    },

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
