import { installBrowser } from './support/browser.mjs';
import { buildWeb, installPackages, run } from './support/run.mjs';

installPackages();
installBrowser();
run('npx prettier --check . --log-level warn');
run('npm run -s lint');
run('npx tsc');
// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(`npx expo export --platform android --platform ios ${bytecode} --output-dir reports/phone-bundles`);
buildWeb();
run('npx jest');
run('npx playwright test');
