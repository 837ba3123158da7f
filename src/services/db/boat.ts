import type { Boat } from '../../lib/boat/boat';
import { put, read, write } from './connection';

export const readBoat = () => read((sql) => sql.getFirstAsync<Boat>('SELECT * FROM boatProfile'));

export const writeBoat = (boat: Boat) =>
  write('boat', (sql) => put(sql, 'boatProfile', { ...boat, id: 'boat' }));
