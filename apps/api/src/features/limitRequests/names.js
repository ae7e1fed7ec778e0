import { plainLetters } from '../users/plainLetters.js';

const wordsOf = (name) =>
    plainLetters(name)
        .toLowerCase()
        .replace(/['’]/g, '')
        .match(/\p{L}+/gu) ?? [];

/** Whether two names can be one person's. Banks put the surname first, and may leave a middle name out. */
export function isSameName(one, other) {
    const [shorter, longer] = [one, other]
        .map((name) => [...new Set(wordsOf(name))])
        .sort((a, b) => a.length - b.length);
    return (
        shorter.length >= Math.min(longer.length, 2) &&
        shorter.every((word) => longer.includes(word))
    );
}
