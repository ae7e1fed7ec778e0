import { Problem } from '../components/States.jsx';
import { useAction } from './api.js';

export function ActionButton({ path, method, body, done, children }) {
    const { mutate, isPending, isSuccess, error } = useAction(path, method);
    return (
        <>
            <button
                type="button"
                className="button"
                disabled={isPending}
                onClick={() => mutate(body)}
            >
                {children}
            </button>
            {isSuccess && done && <output className="text-quiet">{done}</output>}
            <Problem error={error} />
        </>
    );
}

/** Posts its fields, with `body`. They are cleared only once that has worked. `more` goes beside its button. */
export function ActionForm({ path, body, label, main, more, children }) {
    const { mutate, isPending, error } = useAction(path);
    function submit(event) {
        event.preventDefault();
        const form = event.target;
        mutate(
            { ...Object.fromEntries(new FormData(form)), ...body },
            { onSuccess: () => form.reset() },
        );
    }
    return (
        <form className="flex flex-wrap items-end gap-2" onSubmit={submit}>
            {children}
            <button className={`button ${main ? 'main' : ''}`} disabled={isPending}>
                {label}
            </button>
            {more}
            <Problem error={error} />
        </form>
    );
}

export function Input({ label, as: Control = 'input', wide, ...props }) {
    return (
        <label className={`grow space-y-1 ${wide ? 'w-full' : 'basis-40'}`}>
            <span className="block font-medium text-quiet">{label}</span>
            <Control required className="field" {...props} />
        </label>
    );
}
