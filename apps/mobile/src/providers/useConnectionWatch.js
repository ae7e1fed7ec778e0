import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { finishSignOuts } from '../api/client';
import { send } from '../api/http';
import { watchNetwork } from '../platform/network';
import { useConnection } from '../stores/connection';

const RETRY_MS = 3000;

function checkHealth() {
    send({ url: '/health' })
        .then((server) => useConnection.setState({ server }))
        .then(finishSignOuts)
        .catch(() => {});
}

/** Follows the phone's network and the app's focus, and keeps asking for an API that is not answering. */
export function useConnectionWatch() {
    const { phoneOnline, apiReachable } = useConnection();

    useEffect(
        () => watchNetwork((isOnline) => useConnection.setState({ phoneOnline: isOnline })),
        [],
    );

    useEffect(() => {
        const listener = AppState.addEventListener('change', (state) =>
            focusManager.setFocused(state === 'active'),
        );
        return () => listener.remove();
    }, []);

    useEffect(() => {
        if (phoneOnline) checkHealth();
    }, [phoneOnline]);

    useEffect(() => {
        if (!phoneOnline || apiReachable) return;
        const timer = setInterval(checkHealth, RETRY_MS);
        return () => clearInterval(timer);
    }, [phoneOnline, apiReachable]);
}
