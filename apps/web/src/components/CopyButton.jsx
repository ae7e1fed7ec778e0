import { useMutation } from '@tanstack/react-query';
import { Check, Copy } from 'lucide-react';
import { Problem } from './States.jsx';

export function CopyButton({ text, label, main }) {
    const copy = useMutation({ mutationFn: (copied) => navigator.clipboard.writeText(copied) });
    const isCopied = copy.isSuccess && copy.variables === text;
    return (
        <>
            <button
                className={`button grow print:hidden ${main ? 'main' : ''}`}
                onClick={() => copy.mutate(text)}
            >
                {isCopied ? <Check size={18} /> : <Copy size={18} />}
                {isCopied ? 'Copied' : label}
            </button>
            <Problem error={copy.isError && { message: 'Select it and copy it by hand.' }} />
        </>
    );
}
