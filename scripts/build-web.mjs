import { BUILD_WEB, installPackages, run } from './support/run.mjs';

installPackages();
run(BUILD_WEB);
