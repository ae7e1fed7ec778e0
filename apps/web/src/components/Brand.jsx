import icon from '../../../mobile/assets/icon.svg';

export function Brand({ children }) {
    return (
        <p className="flex items-center gap-2 text-base font-bold">
            <img src={icon} alt="" className="size-8 rounded-lg" />
            Crypto Naira
            <span className="font-medium text-quiet">{children}</span>
        </p>
    );
}

export function SandboxStrip({ mode }) {
    if (mode !== 'sandbox') return null;
    return (
        <aside className="bg-sky-100 py-1 text-center text-xs font-medium text-sky-800">
            Sandbox: no money here is real
        </aside>
    );
}
