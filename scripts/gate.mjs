import { installBrowser } from './support/browser.mjs';
import { CORES, bundling, bundlingWeb, installPackages, run, runTogether } from './support/run.mjs';

// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

installPackages();
installBrowser();
// Two lanes of about the same length share the cores. Each worker beyond those only warms Babel up again.
const workers = Math.ceil(CORES / 2);
await runTogether(
  `npx prettier --check . --log-level warn && npm run -s lint && npx tsc && ${bundlingWeb(workers)}`,
  bundling(`--platform android --platform ios ${bytecode} --output-dir reports/phone-bundles`, workers),
);
run('npx jest');
run('npx playwright test');
