import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
const APP = join(ROOT, 'apps/mobile');

/** Runs Expo's command line in the app. Returns its exit code. */
export function runExpo(words, env, stdio = 'inherit') {
    const cli = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
    return spawnSync(process.execPath, [cli, ...words], {
        cwd: APP,
        stdio,
        env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    }).status;
}

export function exportApp(platforms, folder) {
    const words = [
        'export',
        ...platforms.flatMap((platform) => ['-p', platform]),
        '--output-dir',
        folder,
    ];
    // Hermes's compiler does not ship for Linux on Arm.
    if (process.platform === 'linux' && process.arch !== 'x64') words.push('--no-bytecode');
    // The web build calls the server that serves it.
    const env = platforms.includes('web') ? { EXPO_PUBLIC_API_URL: '' } : {};
    return runExpo(words, { ...env, EXPO_OFFLINE: '1' }, ['ignore', 2, 2]);
}
