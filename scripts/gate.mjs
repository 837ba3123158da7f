import { installBrowser } from './support/browser.mjs';
import { BUILD_WEB, bundling, installPackages, run, runTogether } from './support/run.mjs';

// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

installPackages();
installBrowser();
// Two lanes of about the same length, since each step leaves a core idle for some of its time.
await runTogether(
  `npx prettier --check . --log-level warn && npm run -s lint && npx tsc && ${BUILD_WEB}`,
  bundling(`--platform android --platform ios ${bytecode} --output-dir reports/phone-bundles`),
);
run('npx jest');
run('npx playwright test');
