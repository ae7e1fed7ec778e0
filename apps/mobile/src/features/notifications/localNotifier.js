import { AppState } from 'react-native';
import { api } from '../../api/client';
import { elapsedMs, startStopwatch } from '../../platform/stopwatch';

const WAIT_SECONDS = 10;
const RETRY_MS = 3000;

/**
 * A Notifier has `register()`, which starts it and returns a function that stops it, and
 * `onMessage(listener)`, which returns a function that removes the listener. A message with no
 * `title` only says that something has changed. This one holds a poll open from the cursor `after`,
 * so it needs no permission. A push sender can take its place behind the same two calls.
 */
export function createLocalNotifier(after) {
    const listeners = new Set();

    async function listen(signal) {
        while (!signal.aborted) {
            const asked = startStopwatch();
            // A failed poll is made good by the next, which asks from the same place.
            const reply = await api
                .get('/notifications', { after, wait: WAIT_SECONDS }, { signal })
                .catch(() => null);
            if (reply && reply.cursor !== after && !signal.aborted) {
                after = reply.cursor;
                const messages =
                    reply.notifications.length > 0 ? [...reply.notifications].reverse() : [{}];
                for (const message of messages) listeners.forEach((listener) => listener(message));
            } else await new Promise((resolve) => setTimeout(resolve, RETRY_MS - elapsedMs(asked)));
        }
    }

    return {
        register() {
            let listening;
            // An app in the background must not fetch a notice, or its user would get no SMS.
            function follow(state) {
                listening?.abort();
                listening = new AbortController();
                if (state !== 'background') listen(listening.signal);
            }
            follow(AppState.currentState);
            const watch = AppState.addEventListener('change', follow);
            return () => {
                watch.remove();
                listening.abort();
            };
        },
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
