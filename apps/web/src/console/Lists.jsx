import { useSearchParams } from 'react-router';

export function Pager({ nextPage }) {
    const [params, setParams] = useSearchParams();
    const page = Number(params.get('page') ?? 1);
    if (page === 1 && !nextPage) return null;
    const goTo = (number) => () => setParams({ ...Object.fromEntries(params), page: number });
    return (
        <nav aria-label="Pages" className="flex items-center justify-between gap-2">
            <button className="button" disabled={page === 1} onClick={goTo(page - 1)}>
                Previous
            </button>
            Page {page}
            <button className="button" disabled={!nextPage} onClick={goTo(nextPage)}>
                Next
            </button>
        </nav>
    );
}

/** A form whose inputs become the page's query string. `children(params)` fills them from it. */
export function Filters({ label, more, children }) {
    const [params, setParams] = useSearchParams();
    function apply(event) {
        event.preventDefault();
        setParams([...new FormData(event.target)].filter(([, value]) => value));
    }
    return (
        <form key={params} className="flex flex-wrap items-end gap-2" onSubmit={apply}>
            {children(Object.fromEntries(params))}
            <button className="button main">{label}</button>
            {more}
        </form>
    );
}

export function Section({ title, children }) {
    return (
        <section className="min-w-0 space-y-3">
            <h2 className="section-title">{title}</h2>
            {children}
        </section>
    );
}

/** `columns` maps each heading to a function of a row. The first heads the row. */
export function Table({ label, columns, rows }) {
    const [first, ...others] = Object.values(columns);
    return (
        <div role="group" aria-label={label} tabIndex={0} className="card overflow-x-auto p-0">
            <table className="figures">
                <thead>
                    <tr>
                        {Object.keys(columns).map((heading) => (
                            <th key={heading}>{heading}</th>
                        ))}
                    </tr>
                </thead>
                <tbody>
                    {rows.map((row) => (
                        <tr key={first(row)}>
                            <th>{first(row)}</th>
                            {others.map((cell, place) => (
                                <td key={place}>{cell(row)}</td>
                            ))}
                        </tr>
                    ))}
                </tbody>
            </table>
        </div>
    );
}
