import { bundling, installPackages, run } from './support/run.mjs';

// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

installPackages();
run(bundling(`--platform android --platform ios ${bytecode} --output-dir reports/phone-bundles`));
