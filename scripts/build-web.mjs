import { buildWeb, installPackages } from './support/run.mjs';

installPackages();
buildWeb();
