import { installBrowser } from './support/browser.mjs';
import { buildWeb, bundle, installPackages, run, runTogether } from './support/run.mjs';

installPackages();
installBrowser();
await runTogether('npx prettier --check . --log-level warn', 'npm run -s lint', 'npx tsc');
// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
bundle(`--platform android --platform ios ${bytecode} --output-dir reports/phone-bundles`);
buildWeb();
run('npx jest');
run('npx playwright test');
