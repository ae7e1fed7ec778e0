import { lazy } from 'react';
import { readSavedSession } from '../stores/session';

const load = () => import('./SignedIn').then((module) => ({ default: module.SignedIn }));

// Over a slow connection, the first screen need not wait for all the others.
export const SignedIn = lazy(load);

// A returning user needs them at once. A failure here is met again, and shown, when they are drawn.
readSavedSession()
    .then((saved) => saved && load())
    .catch(() => {});
