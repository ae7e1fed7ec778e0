import { lazy } from 'react';

// Over a slow connection, the first screen need not wait for all the others.
export const SignedIn = lazy(() =>
    import('./SignedIn').then((module) => ({ default: module.SignedIn })),
);
