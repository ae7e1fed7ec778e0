export function Problem({ error }) {
    if (!error) return null;
    return (
        <p role="alert" className="w-full rounded-xl bg-red-100 p-3 font-medium text-red-700">
            {error.message}
        </p>
    );
}

/** Shows `children(data)` once a query has data, and until then its loading or error state. */
export function Loaded({ query, children }) {
    if (query.data) return children(query.data);
    if (!query.error)
        return <div role="progressbar" aria-label="Loading" className="card h-28 animate-pulse" />;
    return (
        <div className="space-y-3">
            <Problem error={query.error} />
            <button className="button" onClick={() => query.refetch()}>
                Try again
            </button>
        </div>
    );
}

export function Rows({ items, empty, children }) {
    if (items.length === 0) return empty && <p className="card text-quiet">{empty}</p>;
    return (
        <ul className="rows">
            {items.map((item, place) => (
                <li key={item.id ?? item.seq ?? place} className="space-y-1">
                    {children(item)}
                </li>
            ))}
        </ul>
    );
}
