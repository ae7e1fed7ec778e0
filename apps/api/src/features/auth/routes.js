import * as schemas from '@crypto-naira/shared/schemas/auth';
import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { id, list, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { userView } from '../users/queries.js';
import { User } from '../users/userReply.js';
import { changePassword, knownDeviceOf, logIn, register, resetPassword } from './accounts.js';
import { proveCode, sendCode } from './codes.js';
import { listDevices, signOutDevice } from './devices.js';
import { changePin, checkPinReset, resetPin, setFirstPin, withPin } from './pins.js';
import { Session } from './sessionReply.js';
import { endSignIn, refreshSignIn } from './signIns.js';

const signingIn = (act) => ({
    headers: z.object({
        'device-name': optionalText(60).describe('What GET /devices calls this one'),
    }),
    reply: Session,
    handle: (ctx, { body, headers, address }) =>
        act(ctx, body, { address: address(), deviceName: headers['device-name'] }),
});

const waysIn = [
    {
        path: '/auth/otp',
        summary: 'Send a one-time code',
        body: schemas.sendCodeSchema,
        reply: object({ contact: text }),
        async handle(ctx, { body, address }) {
            await sendCode(ctx, body, address());
            return { contact: body.contact };
        },
    },
    {
        path: '/auth/otp/check',
        summary: 'Check a code without using it up; a wrong one counts as a try',
        body: schemas.checkCodeSchema,
        handle: (ctx, { body, address }) =>
            proveCode(ctx, body, { address: address(), keep: true }),
    },
    {
        path: '/auth/register',
        summary: 'Create an account',
        body: schemas.registerSchema,
        ...signingIn(register),
    },
    {
        path: '/auth/login',
        summary: 'Sign in',
        callerOf: knownDeviceOf,
        body: schemas.signInSchema,
        ...signingIn(logIn),
    },
    {
        path: '/auth/refresh',
        summary: 'Swap a refresh token for new tokens',
        isRoutine: true,
        body: schemas.refreshSchema,
        reply: Session,
        handle: (ctx, { body }) => refreshSignIn(ctx, body.refreshToken),
    },
    {
        path: '/auth/logout',
        summary: 'End a sign-in',
        isRoutine: true,
        body: schemas.refreshSchema,
        handle: (ctx, { body }) => endSignIn(ctx.db, body.refreshToken),
    },
    {
        path: '/auth/password/reset',
        summary: 'Set a forgotten password with a code, and sign out other devices',
        body: schemas.forgottenPasswordSchema,
        ...signingIn(resetPassword),
    },
];

const Device = object({
    id,
    name: text,
    current: z.boolean(),
    createdAt: time.nullable(),
    lastSeenAt: time,
});

const signedIn = [
    {
        method: 'get',
        path: '/devices',
        summary: 'List the devices that are signed in',
        reply: list('devices', Device),
        handle: async ({ db, now }, { auth }) => ({ devices: await listDevices(db, auth, now()) }),
    },
    {
        method: 'delete',
        path: '/devices/:id',
        summary: 'Sign a device out',
        handle: (ctx, { auth, params }) => signOutDevice(ctx, auth.userId, params.id),
    },
    {
        path: '/auth/password/change',
        summary: 'Change the password, and sign out other devices',
        body: schemas.changePasswordSchema,
        handle: (ctx, { auth, body }) => changePassword(ctx, auth, body),
    },
    {
        path: '/auth/pin/check',
        summary: 'Check the PIN; a wrong one counts as a try',
        body: schemas.setPinSchema,
        handle: (ctx, { auth, body }) => withPin(ctx, auth.userId, body.pin),
    },
    {
        path: '/auth/pin/reset/check',
        summary: 'Check that the PIN can be reset now with this password',
        body: schemas.forgottenPinSchema.pick({ password: true }),
        reply: User,
        handle: (ctx, { auth, body }) =>
            checkPinReset(ctx, auth.userId, body.password).then(userView),
    },
    {
        path: '/auth/pin',
        summary: 'Set the first PIN',
        body: schemas.setPinSchema,
        reply: Session,
        handle: (ctx, { auth, body }) => setFirstPin(ctx, auth, body.pin),
    },
    {
        path: '/auth/pin/change',
        summary: 'Change the PIN',
        body: schemas.changePinSchema,
        handle: (ctx, { auth, body }) => changePin(ctx, auth.userId, body),
    },
    {
        path: '/auth/pin/reset',
        summary: 'Set a forgotten PIN with the password and a code, and sign out other devices',
        body: schemas.forgottenPinSchema,
        reply: User,
        handle: (ctx, { auth, body, address }) => resetPin(ctx, auth, body, address()),
    },
];

export const authRoutes = [
    ...waysIn.map((route) => ({ method: 'post', access: 'public', ...route })),
    ...signedIn.map((route) => ({ method: 'post', ...route })),
];
