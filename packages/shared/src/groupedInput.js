import { grouped } from './format.js';

// An amount field shows thousands marks that its user did not type. They are never read: what is
// parsed is only what was typed or pasted.

const isPlain = (typed) => /^[1-9]\d*(\.\d*)?$/.test(typed);

export function withMarks(typed) {
    return isPlain(typed) ? grouped(typed) : typed;
}

function sharedLength(one, other) {
    let length = 0;
    while (length < one.length && one[length] === other[length]) length++;
    return length;
}

/** What has been typed, now that the field which showed `withMarks(typed)` holds `edited`. */
export function afterEdit(typed, edited) {
    const shown = withMarks(typed);
    if (shown === typed) return edited;
    const start = sharedLength(shown, edited);
    const rest = (text) => [...text.slice(start)].reverse();
    const end = sharedLength(rest(shown), rest(edited));
    const [removed, added] = [shown, edited].map((text) => text.slice(start, text.length - end));
    if (removed && added.length > 1) return edited;
    // Deleting one of our marks deletes the digit before it.
    const before = shown.slice(0, removed === ',' && !added ? start - 1 : start);
    return before.replaceAll(',', '') + added + shown.slice(shown.length - end).replaceAll(',', '');
}
