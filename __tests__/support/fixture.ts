import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tileIn } from './charts/tiles';
import { phone, phoneFolder } from './phone';

/** The folders of `__tests__/fixtures` that hold what a release left on a phone, oldest first. */
export const RELEASES = ['release-1'];

export const RECEIPT = { name: 'Yard invoice.pdf', mime: 'application/pdf', content: '%PDF-1.4\n%%EOF\n' };
export const SEAMARKS = { url: 'https://tiles.example.com/{z}/{x}/{y}.png', credit: 'Example charts' };

export const fixtureFolder = (release) => join(__dirname, '../fixtures', release);

/** Answers every request in place of the network. */
export const serveTiles = (pictureFor) =>
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => ({
    status: 200,
    headers: new Map(),
    arrayBuffer: async () => Uint8Array.from(pictureFor(tileIn(url))).buffer,
  }));

/** Puts the phone as that release left it, clock included. */
export function installFixture(release) {
  const folder = fixtureFolder(release);
  const { now, storage, task, pending } = JSON.parse(readFileSync(join(folder, 'phone.json'), 'utf8'));
  jest.setSystemTime(now);
  phone.databases.set(
    'boat-captain.db',
    new globalThis.sqlJs.Database(readFileSync(join(folder, 'boat-captain.db'))),
  );
  cpSync(join(folder, 'documents'), join(phoneFolder(), 'documents'), { recursive: true });
  phone.storage = new Map(Object.entries(storage));
  phone.location.task = task;
  pending.forEach((request) => phone.notifications.pending.set(request.identifier, request));
}
