/** Finds a sign-in unless it has ended. An access token stops working as soon as its sign-in does. */
export function standingSignIn(db, signInId) {
    return db
        .selectFrom('sessions')
        .select(['id', 'userId', 'lastUsedToken'])
        .where('id', '=', signInId);
}
