import { z } from 'zod';
import { parseContact } from '../typedContact.js';
import { parseFullName, parseUsername } from '../typedText.js';
import { newPassword, oneTimeCode, password, pin, string, typed } from './fields.js';

const contact = typed(parseContact, 'Enter your phone number or e-mail address.');
const purpose = z
    .enum(['register', 'reset_password', 'reset_pin'], {
        message: 'The purpose is register, reset_password or reset_pin.',
    })
    .default('register');

export const sendCodeSchema = z.object({ contact, purpose });
export const checkCodeSchema = z.object({ contact, purpose, code: oneTimeCode });

export const registerSchema = z.object({
    contact,
    code: oneTimeCode,
    password: newPassword,
    fullName: typed(parseFullName, 'Enter your full name.'),
});

export const signInSchema = z.object({
    contact,
    password,
    deviceToken: string('The device token must be text.').nullish(),
});

export const refreshSchema = z.object({ refreshToken: string('Give the refresh token.') });
export const forgottenPasswordSchema = z.object({
    contact,
    code: oneTimeCode,
    password: newPassword,
});
export const setPinSchema = z.object({ pin });
export const changePinSchema = z.object({ oldPin: pin, newPin: pin });
export const forgottenPinSchema = z.object({ password, code: oneTimeCode, pin });
export const profileSchema = z.object({ username: typed(parseUsername, 'Choose a username.') });
export const changePasswordSchema = z.object({ password, newPassword });
export const limitRequestSchema = z.object({
    legalName: typed(parseFullName, 'Enter your full name.'),
});
