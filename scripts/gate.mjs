import { installBrowser } from './support/browser.mjs';
import { CORES, bundlingWeb, installPackages, run, runTogether } from './support/run.mjs';

installPackages();
installBrowser();
// Two lanes of about the same length share the cores.
await runTogether(
  'npx prettier --check . --log-level warn && npm run -s lint && npx tsc',
  bundlingWeb(Math.ceil(CORES / 2)),
);
run('npx jest');
run('npx playwright test');
