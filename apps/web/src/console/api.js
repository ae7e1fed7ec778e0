import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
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

/** A change, sent with the session's CSRF token. Whatever is on screen is then read again. */
export function useAction(path, method = 'POST') {
    const client = useQueryClient();
    const headers = () => ({ 'x-csrf-token': client.getQueryData(['/session'])?.csrfToken });
    return useMutation({
        mutationFn: (body) => request(BASE + path, { method, body, headers: headers() }),
        onSettled: () => client.invalidateQueries(),
    });
}
