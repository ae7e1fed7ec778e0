/** A row of `[value, label]` buttons, of which one is chosen. */
export function Choices({ label, options, value, onChange }) {
    return (
        <div role="group" aria-label={label} className="flex flex-wrap gap-2 print:hidden">
            {options.map(([option, name]) => (
                <button
                    key={option}
                    type="button"
                    aria-pressed={option === value}
                    className={`button ${option === value ? 'main' : ''}`}
                    onClick={() => onChange(option)}
                >
                    {name}
                </button>
            ))}
        </div>
    );
}
