import { formatLagosDate } from '@crypto-naira/shared/lagosTime';

const DAY_MS = 86_400_000;

/** A bar for each day of the period. `valueOf` and `format` read and word a day's figure. */
export function DayChart({ title, from, to, days, valueOf, format }) {
    const placeOf = (day) => (Date.parse(day) - Date.parse(from)) / DAY_MS;
    const highest = Math.max(0, ...days.map(valueOf));
    return (
        <figure className="card space-y-2">
            <figcaption className="flex flex-wrap justify-between gap-x-3 font-semibold">
                {title}
                <span className="font-normal text-quiet">Highest {format(highest)}</span>
            </figcaption>
            <svg
                role="img"
                aria-label={`${title} by day. The CSV has the figures.`}
                viewBox={`0 0 ${placeOf(to) + 1} 1`}
                preserveAspectRatio="none"
                className="h-28 w-full -scale-y-100 border-t border-slate-200 fill-green-600"
            >
                {days.map((each) => (
                    <rect
                        key={each.day}
                        x={placeOf(each.day) + 0.1}
                        width={0.8}
                        height={valueOf(each) / (highest || 1)}
                    >
                        <title>{`${formatLagosDate(each.day)}: ${format(valueOf(each))}`}</title>
                    </rect>
                ))}
            </svg>
            <p className="flex justify-between text-xs text-quiet">
                <span>{formatLagosDate(from)}</span>
                <span>{formatLagosDate(to)}</span>
            </p>
        </figure>
    );
}
