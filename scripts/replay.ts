// Runs recorded nights through the app's own anchor watch (docs/early-warning.md).
import { replayCommand } from './replay/command';

process.exitCode = replayCommand(process.argv.slice(2), console);
