import { bundlingWeb, installPackages, run } from './support/run.mjs';

installPackages();
run(bundlingWeb());
// Only now are the packages there to import.
const { serveWeb } = await import('./support/serve.mjs');
// A browser keeps the app's records by port, so the port stays the same.
const { url } = await serveWeb(Number(process.env.PORT ?? 8081));
console.log(`\nBoat Captain Assistant is at ${url}`);
