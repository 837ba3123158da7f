import { transformSync } from 'esbuild';
import memoize from 'lodash/memoize';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

// Jest takes tens of milliseconds to load the services afresh, and the faults restart the app thousands of times.
// Here the services and the stand-ins are compiled once and run anew. All else holds no state, and is shared.

const SERVICES = join(__dirname, '../../src/services');
const STAND_INS = join(__dirname, 'native');
const ESBUILD = { loader: 'ts', format: 'cjs', supported: { 'dynamic-import': false } };

const shared = memoize((path) => require(path));

const compiled = memoize((file) => {
  const { code } = transformSync(readFileSync(file, 'utf8'), ESBUILD);
  const locate = memoize((request) => {
    const path = request.startsWith('.') ? join(dirname(file), request) : null;
    const own = `${path ?? join(STAND_INS, request.replace('/', '+'))}.ts`;
    const anew = (own.startsWith(SERVICES) || own.startsWith(STAND_INS)) && existsSync(own);
    return anew ? { own } : { other: path ?? request };
  });
  return { locate, run: new Function('module', 'require', `${code}\n//# sourceURL=${file}`) };
});

/** A new JS runtime. Gives the function that loads a module of `src/services` in it. */
export function quickRuntime() {
  const modules = new Map();
  function load(file) {
    if (!modules.has(file)) {
      const { locate, run } = compiled(file);
      modules.set(file, { exports: {} });
      run(modules.get(file), (request) => {
        const { own, other } = locate(request);
        return own ? load(own) : shared(other);
      });
    }
    return modules.get(file).exports;
  }
  return (path) => load(`${SERVICES}/${path}.ts`);
}
