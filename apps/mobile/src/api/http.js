import { create } from 'axios';
import { DEVICE_NAME } from '../platform/deviceName';
import { setApiReachable } from '../stores/connection';
import { toApiError } from './errors';

// The web build is served by the API, so it needs no address.
const ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

export const http = create({ baseURL: `${ORIGIN}/api`, timeout: 15_000 });

/** Makes one call and gives its body, or throws an ApiError. It also notes whether the API answered. */
export async function send(request) {
    let reply;
    try {
        reply = await http(request);
    } catch (failure) {
        const error = toApiError(failure);
        if (!request.signal?.aborted)
            setApiReachable(error.isRefusal || failure.response?.status < 500);
        throw error;
    }
    // A Wi-Fi login page answers 200 with its own HTML.
    const isOurs = reply.status === 204 || typeof reply.data === 'object';
    setApiReachable(isOurs);
    if (!isOurs) throw toApiError({});
    return reply.data;
}

export const postSignedOut = (url, data) =>
    send({ method: 'post', url, data, headers: { 'Device-Name': DEVICE_NAME } });
