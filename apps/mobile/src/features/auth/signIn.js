import { postSignedOut } from '../../api/http';
import { readDeviceToken } from '../../stores/session';

export async function signIn({ contact, password }) {
    return postSignedOut('/auth/login', {
        contact,
        password,
        deviceToken: await readDeviceToken(),
    });
}
