/** The spec's example: a radius of 39.4 m. A field given as null is left alone. */
export async function typeTackle(app, more = {}) {
  const tackle = { Rode: '30', Depth: '5', 'Bow height': '1', Length: '10', Margin: '0', ...more };
  for (const [label, text] of Object.entries(tackle)) if (text !== null) await app.type(`${label} (m)`, text);
}

/** From an open app: drops anchor at the anchorage, and leaves the boat lying 20 m north of it. */
export async function dropAnchor(app, tackle) {
  await app.tab('Anchor');
  await typeTackle(app, tackle);
  await app.sees(/GPS ±/);
  await app.tap('Drop anchor here');
  await app.tap('Done');
  await app.nextFix({ metres: 20 });
  await app.sees('Holding');
}

export async function startPractice(app) {
  await app.tab('Anchor');
  await app.tap('Practice');
  await app.sees('Holding');
}
