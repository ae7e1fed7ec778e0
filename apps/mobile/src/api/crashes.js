import { Platform } from 'react-native';
import app from '../../app.json';
import { http } from './http';

/** Tells our own API where the app failed. The error's message may quote a user's data, so it stays here. */
export function reportCrash({ name, message, stack = '' } = {}) {
    const report = {
        name,
        stack: stack.replace(message, '').slice(0, 8000),
        platform: Platform.OS,
        version: app.expo.version,
    };
    return http.post('/crashes', report, { timeout: 2000 }).catch(() => {});
}

/** For what no boundary catches: errors in handlers and timers. */
export function watchForCrashes() {
    if (Platform.OS === 'web')
        return window.addEventListener('error', ({ error }) => error && reportCrash(error));
    const { ErrorUtils } = globalThis;
    const usual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
        reportCrash(error).then(() => usual(error, isFatal)),
    );
}
