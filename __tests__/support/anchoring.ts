import { giveFix, launch, nextFix, tap, type } from './app';

/** The spec's example: a radius of 39.4 m. */
export async function typeTackle(more = {}) {
  const tackle = { Rode: '30', Depth: '5', 'Bow height': '1', Length: '10', Margin: '0', ...more };
  for (const [label, text] of Object.entries(tackle)) await type(`${label} (m)`, text);
}

export async function openAnchorTab() {
  await launch();
  await tap('Anchor', 'tab');
  await giveFix();
}

/** Drops anchor at the anchorage, and leaves the boat lying 20 m north of it. */
export async function dropAnchor(tackle) {
  await openAnchorTab();
  await typeTackle(tackle);
  await tap('Drop anchor here');
  await tap('Done');
  await nextFix({ metres: 20 });
}
