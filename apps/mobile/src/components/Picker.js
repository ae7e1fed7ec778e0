import { useState } from 'react';
import { Sheet } from './Sheet';
import { ChoiceField, Field, Row, RowGroup, Text } from './ui';

const SEARCH_FROM = 10;
const simplified = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

/** A sheet of `{code, name, ...the props of a Row}`, which closes when one is chosen. */
export function OptionSheet({ title, options, onChoose, onClose }) {
    const [search, setSearch] = useState('');
    const isLong = options.length >= SEARCH_FROM;
    const matches = options.filter(({ name }) => simplified(name).includes(simplified(search)));
    function choose(code) {
        onClose();
        onChoose(code);
    }
    return (
        <Sheet title={title} tall={isLong} onClose={onClose}>
            {isLong && <Field label="Search" value={search} onChangeText={setSearch} />}
            {matches.length === 0 ? (
                <Text tone="quiet">Nothing matches that. Try fewer letters.</Text>
            ) : (
                <RowGroup>
                    {matches.map(({ code, name, detail, icon, lead }) => (
                        <Row
                            key={code}
                            title={name}
                            {...{ detail, icon, lead }}
                            onPress={() => choose(code)}
                        />
                    ))}
                </RowGroup>
            )}
        </Sheet>
    );
}

/** Chooses one of an OptionSheet's options. */
export function Picker({ label, placeholder, options, value, onChange, error }) {
    const [isOpen, setOpen] = useState(false);
    const chosen = options.find(({ code }) => code === value);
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
                <OptionSheet
                    title={placeholder}
                    options={options}
                    onChoose={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
