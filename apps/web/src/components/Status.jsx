const GOOD = 'bg-green-100 text-green-800';
const WAITING = 'bg-amber-100 text-amber-800';
const BAD = 'bg-red-100 text-red-700';
const INFO = 'bg-sky-100 text-sky-800';
const TONES = {
    completed: GOOD,
    paid: GOOD,
    answered: GOOD,
    received: GOOD,
    approved: GOOD,
    seen: WAITING,
    confirming: WAITING,
    waiting: WAITING,
    pending: WAITING,
    open: WAITING,
    failed: BAD,
    declined: BAD,
    frozen: BAD,
    reversed: INFO,
    'part paid': INFO,
};

export function Status({ of }) {
    const tone = TONES[of] ?? 'bg-slate-100 text-slate-700';
    return (
        <span
            className={`inline-block shrink-0 rounded-full px-2.5 py-0.5 text-xs font-semibold first-letter:uppercase ${tone}`}
        >
            {of}
        </span>
    );
}
