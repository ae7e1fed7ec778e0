import { createContext, useContext, useState } from 'react';
import { Problem } from '../components/States.jsx';
import { useAction } from './api.js';

/** `done(reply)` says what came of it. The second click of a double click does nothing. */
export function ActionButton({ path, method, body, done, disabled, main, children, ...callbacks }) {
    const { send, isPending, isSuccess, data, error } = useAction(path, { method, ...callbacks });
    return (
        <>
            <button
                type="button"
                className={`button ${main ? 'main' : ''}`}
                disabled={disabled || isPending}
                onClick={({ detail }) => detail < 2 && send(body)}
            >
                {children}
            </button>
            {isSuccess && done && <output className="text-quiet">{done(data)}</output>}
            <Problem error={error} />
        </>
    );
}

/** What is typed into a form outlasts leaving its page, for as long as the tab is open. */
function useDraft(name) {
    const [draft, setDraft] = useState(() => JSON.parse(sessionStorage.getItem(name)));
    function save(next) {
        sessionStorage.setItem(name, JSON.stringify(next));
        setDraft(next);
    }
    return [draft, save];
}

const Typed = createContext(null);

/**
 * Posts its inputs, with `body`. From the first key pressed its `label` and `body` stay as they
 * were, so it does what its agent saw, or is refused. `more` goes beside its button.
 */
export function ActionForm({ path, name = path, body, label, main, more, onDone, children }) {
    const [draft, setDraft] = useDraft(name);
    const seen = draft ?? { body, label, values: {} };
    const { send, isPending, error } = useAction(path, {
        onSuccess(reply) {
            setDraft(null);
            onDone?.(reply);
        },
        onError: ({ code }) => code === 'CHANGED' && setDraft(null),
    });
    function type(field, value) {
        const values = { ...seen.values, [field]: value };
        const key = crypto.getRandomValues(new Uint32Array(4)).join('-');
        setDraft(Object.values(values).some(Boolean) ? { ...seen, values, key } : null);
    }
    function submit(event) {
        event.preventDefault();
        const fields = new FormData(event.target, event.nativeEvent.submitter);
        send({ ...seen.body, ...Object.fromEntries(fields) }, seen.key);
    }
    return (
        <form className="flex flex-wrap items-end gap-2" onSubmit={submit}>
            <Typed value={{ values: seen.values, type, isPending }}>{children}</Typed>
            <button className={`button ${main ? 'main' : ''}`} disabled={isPending}>
                {seen.label}
            </button>
            {more}
            <Problem error={error} />
        </form>
    );
}

/** With `options`, which are `[value, label]` pairs, it is a list to choose from. */
export function Input({ label, as = 'input', wide, options, defaultValue, ...props }) {
    const form = useContext(Typed);
    const Control = options ? 'select' : as;
    const state = form
        ? {
              value: form.values[props.name] ?? defaultValue ?? options?.[0][0] ?? '',
              readOnly: form.isPending,
              onChange: ({ target }) => form.type(props.name, target.value),
          }
        : { defaultValue };
    return (
        <label className={`min-w-0 grow space-y-1 ${wide ? 'w-full' : 'basis-40'}`}>
            <span className="block font-medium text-quiet">{label}</span>
            <Control required aria-label={label} className="field" {...state} {...props}>
                {options?.map(([value, name]) => (
                    <option key={value} value={value}>
                        {name}
                    </option>
                ))}
            </Control>
        </label>
    );
}
