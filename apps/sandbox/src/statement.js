const PAGE_SIZE = 1000;

const sortable = (time) => String(new Date(time).getTime()).padStart(16, '0');

/** How many of `lines`, which are in order, come before `place`. */
function countBefore(lines, place) {
    let [low, high] = [0, lines.length];
    while (low < high) {
        const middle = (low + high) >> 1;
        if (lines[middle].place < place) low = middle + 1;
        else high = middle;
    }
    return low;
}

/**
 * Keeps the entries of its tables in the order of their last change, so that a page costs the same
 * however long the statement is. A cursor is a place in that order, which later changes never shift.
 */
export function createStatement(store) {
    const lines = [];

    function table(name) {
        const rows = store.table(name);
        const placeOf = (key, entry) => `${sortable(entry.at)} ${name} ${key}`;
        for (const [key, entry] of rows.entries())
            lines.push({ place: placeOf(key, entry), entry });
        lines.sort((a, b) => (a.place < b.place ? -1 : 1));

        function set(key, entry) {
            const earlier = rows.get(key);
            rows.set(key, entry);
            if (earlier) lines.splice(countBefore(lines, placeOf(key, earlier)), 1);
            const place = placeOf(key, entry);
            lines.splice(countBefore(lines, place), 0, { place, entry });
            return entry;
        }
        return { get: rows.get, all: rows.all, set };
    }

    function page({ since = 0, cursor } = {}) {
        const start = countBefore(lines, cursor || sortable(Math.max(since, 0)));
        return {
            entries: lines.slice(start, start + PAGE_SIZE).map(({ entry }) => entry),
            nextCursor: lines[start + PAGE_SIZE]?.place ?? null,
        };
    }

    return { table, page };
}
