// Starts the sandbox and Expo so that a phone on the same network reaches both.
import { networkInterfaces } from 'node:os';
import { runExpo } from './expo.js';
import { CLI, startProcess } from './processes.js';

const port = Number(process.env.PORT ?? 5000);
const lan = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? (lan && `http://${lan.address}:${port}`);
if (!apiUrl) {
    console.error("This machine is on no network. Join the phone's, or set EXPO_PUBLIC_API_URL.");
    process.exit(1);
}

const sandbox = await startProcess(CLI, ['start'], {
    HOST: process.env.HOST ?? '0.0.0.0',
    PUBLIC_URL: apiUrl,
});
console.log(
    `The phone will call ${apiUrl}. Sign-up codes are at http://127.0.0.1:${process.env.SANDBOX_PORT ?? port + 1}.`,
);
runExpo(['start', '--clear', ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: apiUrl });
await sandbox.stop();
