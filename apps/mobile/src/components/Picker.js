import { useState } from 'react';
import { Sheet } from './Sheet';
import { ChoiceField, Field, Row, RowGroup, Text } from './ui';

const SEARCH_FROM = 10;
const simplified = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

function Options({ title, options, onChoose, onClose, children }) {
    const [search, setSearch] = useState('');
    const isLong = options.length >= SEARCH_FROM;
    const matches = options.filter(({ name }) => simplified(name).includes(simplified(search)));
    return (
        <Sheet title={title} tall={isLong} onClose={onClose}>
            {isLong && <Field label="Search" value={search} onChangeText={setSearch} />}
            {matches.length === 0 ? (
                <Text tone="quiet">Nothing matches that. Try fewer letters.</Text>
            ) : (
                <RowGroup>
                    {matches.map(({ code, name, detail }) => (
                        <Row
                            key={code}
                            title={name}
                            detail={detail}
                            onPress={() => onChoose(code)}
                        />
                    ))}
                </RowGroup>
            )}
            {children}
        </Sheet>
    );
}

/** Chooses one of `{code, name, detail?}` in a sheet. `footer(close)` goes under the options. */
export function Picker({ label, placeholder, options, value, onChange, error, footer }) {
    const [isOpen, setOpen] = useState(false);
    const chosen = options.find(({ code }) => code === value);
    const close = () => setOpen(false);
    function choose(code) {
        close();
        onChange(code);
    }
    return (
        <>
            <ChoiceField
                label={label}
                placeholder={placeholder}
                value={chosen?.name}
                hint={chosen?.detail}
                error={error}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Options title={placeholder} options={options} onChoose={choose} onClose={close}>
                    {footer?.(close)}
                </Options>
            )}
        </>
    );
}
