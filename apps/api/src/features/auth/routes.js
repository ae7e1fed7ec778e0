import * as schemas from '@crypto-naira/shared/schemas/auth';
import { Session, User, object, text } from '../../replies.js';
import { logIn, register, resetPassword } from './accounts.js';
import { proveCode, sendCode } from './codes.js';
import { changePin, resetPin, setFirstPin } from './pins.js';
import { endSession, refreshSession } from './sessions.js';

const waysIn = [
    {
        path: '/auth/otp',
        summary: 'Send a one-time code',
        body: schemas.sendCodeSchema,
        reply: object({ contact: text }),
        async handle(ctx, { body }) {
            await sendCode(ctx, body);
            return { contact: body.contact };
        },
    },
    {
        path: '/auth/otp/check',
        summary: 'Check a code without using it up; a wrong one counts as a try',
        body: schemas.checkCodeSchema,
        handle: (ctx, { body }) => proveCode(ctx, body, { keep: true }),
    },
    {
        path: '/auth/register',
        summary: 'Create an account',
        body: schemas.registerSchema,
        reply: Session,
        handle: (ctx, { body }) => register(ctx, body),
    },
    {
        path: '/auth/login',
        summary: 'Sign in',
        body: schemas.loginSchema,
        reply: Session,
        handle: (ctx, { body, address }) => logIn(ctx, body, address()),
    },
    {
        path: '/auth/refresh',
        summary: 'Swap a refresh token for new tokens',
        body: schemas.refreshSchema,
        reply: Session,
        handle: (ctx, { body }) => refreshSession(ctx, body.refreshToken),
    },
    {
        path: '/auth/logout',
        summary: 'End a sign-in',
        body: schemas.refreshSchema,
        handle: (ctx, { body }) => endSession(ctx.db, body.refreshToken),
    },
    {
        path: '/auth/password/reset',
        summary: 'Set a forgotten password with a code, and sign out other devices',
        body: schemas.resetPasswordSchema,
        reply: Session,
        handle: (ctx, { body }) => resetPassword(ctx, body),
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
        body: schemas.resetPinSchema,
        reply: User,
        handle: (ctx, { auth, body }) => resetPin(ctx, auth, body),
    },
];

export const authRoutes = [
    ...waysIn.map((route) => ({ method: 'post', access: 'public', ...route })),
    ...pinRoutes.map((route) => ({ method: 'post', ...route })),
];
