const HOOKED = { Ɓ: 'B', ɓ: 'b', Ɗ: 'D', ɗ: 'd', Ƙ: 'K', ƙ: 'k', Ƴ: 'Y', ƴ: 'y' };

/** Text without its accents and Hausa hooks: 'Ọlá Ɗanjuma' gives 'Ola Danjuma'. */
export function plainLetters(text) {
    return text
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replace(/\p{L}/gu, (letter) => HOOKED[letter] ?? letter);
}
