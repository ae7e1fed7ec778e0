/** Labelled values, from `[label, value]` pairs. One with no value is left out. */
export function Facts({ facts }) {
    return (
        <dl className="space-y-2">
            {facts
                .filter(([, value]) => value)
                .map(([label, value]) => (
                    <div
                        key={label}
                        className="flex flex-wrap items-center justify-between gap-x-4"
                    >
                        <dt className="text-quiet">{label}</dt>
                        <dd className="font-medium tabular-nums">{value}</dd>
                    </div>
                ))}
        </dl>
    );
}
