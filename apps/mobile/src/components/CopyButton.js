import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { Check, Copy } from './icons';
import { Button } from './ui';

const SHOWN_MS = 2000;

export function CopyButton({ text, label = 'Copy', ...props }) {
    const [outcome, setOutcome] = useState(null);
    useEffect(() => {
        if (!outcome) return;
        const timer = setTimeout(setOutcome, SHOWN_MS, null);
        return () => clearTimeout(timer);
    }, [outcome]);
    const copy = async () =>
        setOutcome((await setStringAsync(text).catch(() => false)) ? 'Copied' : 'Could not copy');
    return (
        <Button
            label={outcome ?? label}
            icon={outcome === 'Copied' ? Check : Copy}
            onPress={copy}
            {...props}
        />
    );
}
