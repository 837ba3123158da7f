import { bundlingWeb, installPackages, run } from './support/run.mjs';

installPackages();
run(bundlingWeb());
