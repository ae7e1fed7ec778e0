const GOOD = 'bg-green-100 text-green-800';
const WAITING = 'bg-amber-100 text-amber-800';
const BAD = 'bg-red-100 text-red-700';
const TONES = {
    completed: GOOD,
    paid: GOOD,
    answered: GOOD,
    pending: WAITING,
    open: WAITING,
    failed: BAD,
    declined: BAD,
    frozen: BAD,
    reversed: 'bg-sky-100 text-sky-800',
};

export function Status({ of }) {
    const tone = TONES[of] ?? 'bg-slate-100 text-slate-700';
    return (
        <span
            className={`shrink-0 rounded-full px-2.5 py-0.5 text-xs font-semibold capitalize ${tone}`}
        >
            {of}
        </span>
    );
}
