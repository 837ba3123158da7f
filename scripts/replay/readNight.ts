import { readFileSync } from 'node:fs';
import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { nightSchema, type Night } from '../../src/lib/anchor/night';

function jsonIn(file: string): unknown {
  try {
    return JSON.parse(readFileSync(file, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (error instanceof SyntaxError) throw new Error('not JSON');
    throw new Error(code === 'ENOENT' ? 'no such file' : `cannot be read (${code})`);
  }
}

/** Throws an error of one line that names the first thing wrong. */
export function readNight(file: string): Night {
  const { data, error } = nightSchema.safeParse(jsonIn(file), { error: en().localeError });
  if (data) return data;
  const [{ path, message }] = error.issues as [z.core.$ZodIssue];
  throw new Error(`${z.core.toDotPath(path) || 'not a night'}: ${message}`);
}
