import { AppState } from 'react-native';
import { api } from '../../api/client';

const POLL_MS = 3000;
/** A row can be committed a moment after its own time, so each poll looks a little way back. */
const OVERLAP_MS = 30_000;

/**
 * A Notifier has `register()`, which starts it and returns a function that stops it, and
 * `onMessage(listener)`, which returns a function that removes the listener. This one polls the
 * API, so it needs no permission. A push sender can take its place behind the same two calls.
 */
export function createLocalNotifier() {
    const listeners = new Set();
    let since;
    let seen;

    async function poll() {
        const { notifications, serverTime } = await api.get('/notifications', { since });
        // What was there before the first poll is old news.
        const arrived = seen ? notifications.filter(({ id }) => !seen.has(id)).reverse() : [];
        seen = new Set(notifications.map(({ id }) => id));
        since = new Date(Date.parse(serverTime) - OVERLAP_MS).toISOString();
        for (const message of arrived) listeners.forEach((listener) => listener(message));
    }

    return {
        register() {
            let timer;
            let isStopped = false;
            async function loop() {
                // A failed poll is made good by the next, which asks from the same time.
                if (AppState.currentState !== 'background') await poll().catch(() => {});
                if (!isStopped) timer = setTimeout(loop, POLL_MS);
            }
            loop();
            return () => {
                isStopped = true;
                clearTimeout(timer);
            };
        },
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
