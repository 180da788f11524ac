import { runGo, runScript } from './environment';

void runScript(() => runGo(process.argv.slice(2)));
