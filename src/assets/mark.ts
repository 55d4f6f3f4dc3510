/** The mark: a cycle ring around a sparkle. Every icon is drawn from this. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round">
  <circle cx="50" cy="50" r="44" stroke="currentColor" stroke-opacity="0.12" stroke-width="10"/>
  <path d="M50 6a44 44 0 1 1-43.2 35.8" stroke="currentColor" stroke-width="10"/>
  <path d="M50 30c2.2 12.4 7.6 17.8 20 20-12.4 2.2-17.8 7.6-20 20-2.2-12.4-7.6-17.8-20-20 12.4-2.2 17.8-7.6 20-20Z" stroke="currentColor" stroke-width="4.5"/>
</svg>`;
