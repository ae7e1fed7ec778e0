import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useSearchParams } from 'react-router';
import { request } from '../request.js';

export const BASE = '/console/api';
const REFRESH_MS = 5000;

export function useRead(path, options) {
    return useQuery({
        queryKey: [path],
        queryFn: () => request(BASE + path),
        refetchInterval: REFRESH_MS,
        ...options,
    });
}

/** Reads `path` with the page's own query string, which holds its filters and page number. */
export function useFiltered(path) {
    const [params] = useSearchParams();
    return useRead(`${path}?${params}`, { placeholderData: keepPreviousData });
}

/** The signed-in agent. Being signed out is an answer, so that the form stays put while this is asked again. */
export function useSession(options) {
    return useRead('/session', {
        queryFn: () =>
            request(`${BASE}/session`).catch((error) =>
                error.code === 'UNAUTHENTICATED' ? {} : Promise.reject(error),
            ),
        ...options,
    });
}

export const useAgent = () => useSession({ enabled: false }).data;
export const useIsManager = () => useAgent().role === 'manager';

/** A change, of which one is on its way at a time. Whatever is on screen is then read again. */
export function useAction(path, { method = 'POST', ...callbacks } = {}) {
    const client = useQueryClient();
    const isSending = useRef(false);
    const mutation = useMutation({
        mutationFn({ body, key }) {
            const headers = {
                'x-csrf-token': client.getQueryData(['/session'])?.csrfToken,
                ...(key && { 'idempotency-key': key }),
            };
            return request(BASE + path, { method, body, headers });
        },
        onSettled: () => client.invalidateQueries().finally(() => (isSending.current = false)),
        ...callbacks,
    });
    function send(body, key) {
        if (!isSending.current) mutation.mutate({ body, key });
        isSending.current = true;
    }
    return { ...mutation, send };
}
