// npm runs this for `npm pack` and an install from git, which need the builds in the package. It
// also runs it for a plain install in a checkout, which does not.
import { realpathSync } from 'node:fs';

const {
    npm_command: command,
    INIT_CWD: startedIn,
    _PACOTE_NO_PREPARE_: isGitStaging,
} = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isInCheckout = realpathSync(startedIn).startsWith(realpathSync('.'));

if (!isGitStaging && (isPacking || !isInCheckout)) {
    await import('./setup.js');
    await import('./build.js');
}
