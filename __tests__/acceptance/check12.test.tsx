import { dropAnchor } from '../support/anchoring';
import { nextFix, screen, tap } from '../support/app';

// The browser checks every screen, sheet and picker by pixel. This checks what the native views are handed.

const PAGES = [
  'Tides',
  'Watch timer',
  'Barometer',
  'Safety gear',
  'Maintenance',
  'Past anchorages',
  'Tracks',
  'Chart areas',
  'Chart sources',
  'Boat profile',
  'Settings',
];

function coloursIn(node) {
  if (!node?.props) return [];
  const given = { ...node.props, ...Object.assign({}, ...[node.props.style].flat(Infinity)) };
  const own = Object.entries(given).filter(
    ([name, value]) => /color$/i.test(name) && typeof value === 'string',
  );
  // The native header is never shown.
  const shown = node.type === 'RNSScreenStackHeaderConfig' ? [] : own.map(([, colour]) => colour);
  return [...shown, ...(node.children ?? []).flatMap(coloursIn)];
}

test('in night mode every screen is red on black', async () => {
  const seen = new Set();
  const look = () => coloursIn(screen.toJSON()).forEach((colour) => seen.add(colour));
  await dropAnchor();
  await tap('Turn night mode on');
  for (const tab of ['Home', 'Anchor', 'Chart', 'Logbook', 'More']) {
    await tap(tab, 'tab');
    look();
  }
  for (const page of PAGES) {
    await tap(new RegExp(`^${page}`));
    look();
    await tap('Back');
  }
  await nextFix({ metres: 80 });
  look();
  await tap('MOB: man overboard');
  look();
  expect([...seen]).toEqual(expect.arrayContaining(['#FF0000', '#000000']));
  expect([...seen].filter((colour) => !/^(#..0000(..)?|transparent)$/.test(colour))).toEqual([]);
});
