import * as schemas from '@crypto-naira/shared/schemas/auth';
import { object, text } from '@crypto-naira/shared/schemas/replyFields';
import { User } from '../users/userReply.js';
import { knownDeviceOf, logIn, register, resetPassword } from './accounts.js';
import { proveCode, sendCode } from './codes.js';
import { changePin, resetPin, setFirstPin } from './pins.js';
import { Session } from './sessionReply.js';
import { endSignIn, refreshSignIn } from './signIns.js';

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
        reply: Session,
        handle: (ctx, { body, address }) => register(ctx, body, address()),
    },
    {
        path: '/auth/login',
        summary: 'Sign in',
        callerOf: knownDeviceOf,
        body: schemas.signInSchema,
        reply: Session,
        handle: (ctx, { body, address }) => logIn(ctx, body, address()),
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
        reply: Session,
        handle: (ctx, { body, address }) => resetPassword(ctx, body, address()),
    },
];

const pinRoutes = [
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
    ...pinRoutes.map((route) => ({ method: 'post', ...route })),
];
