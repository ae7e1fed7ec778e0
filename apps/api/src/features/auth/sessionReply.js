import { object, text } from '@crypto-naira/shared/schemas/replyFields';
import { User } from '../users/userReply.js';

export const Session = object({
    accessToken: text,
    refreshToken: text,
    deviceToken: text.describe('Send it with later sign-ins from this device.'),
    user: User,
});
