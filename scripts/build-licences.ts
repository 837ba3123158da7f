// Writes assets/licences.json: the licence of each package that the app is built from. Run it after changing them.
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

type Locked = { license?: string; dependencies?: Record<string, string> };

/** Expo and React Native depend on their own build tools, of which nothing reaches a phone. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime$)|babel-|@?jest|hermes-|metro(?!-runtime$)|@expo\/(?!(metro-runtime|vector-icons|dom-webview|log-box)$)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|expo-modules-autolinking$|(yargs|commander|glob|tinyglobby|chalk|pretty-format|react-devtools-core|ws|semver)$)/;

const locked = (JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: Record<string, Locked> })
  .packages;

/** As Node looks for it: beside the package that asks, then in each folder above. */
function folderOf(name: string, asker: string): string {
  const folder = `${asker && `${asker}/`}node_modules/${name}`;
  if (folder in locked || !asker) return folder;
  return folderOf(name, asker.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''));
}

const names = new Map<string, string>();
function visit(asker: string) {
  for (const name of Object.keys(locked[asker]?.dependencies ?? {})) {
    const folder = folderOf(name, asker);
    if (BUILD_TOOLS.test(name) || names.has(folder)) continue;
    names.set(folder, name);
    visit(folder);
  }
}
visit('');

/** Lines are joined into paragraphs, so that they wrap on a phone. */
const textIn = (folder: string) =>
  readdirSync(folder)
    .filter((file) => /^(licen[cs]e|copying|notice)/i.test(file))
    .flatMap((file) =>
      readFileSync(`${folder}/${file}`, 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const found = [...names].map(([folder, name]) => ({
  name,
  licence: locked[folder]?.license ?? '',
  text: textIn(folder),
}));
const listed = sortBy(uniqBy(found, 'name'), ({ name }) => name.replace('@', ''));
const texts = uniq(listed.map(({ text }) => text));
const packages = listed.map((entry) => ({ ...entry, text: texts.indexOf(entry.text) }));
writeFileSync('assets/licences.json', `${JSON.stringify({ packages, texts })}\n`);
console.log(`${packages.length} packages`);
