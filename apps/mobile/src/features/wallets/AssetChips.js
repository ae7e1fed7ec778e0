import { useState } from 'react';
import { Chips } from '../../components/ui';

/** The chosen wallet: at first the one asked for, or else the most valuable. */
export function useChosenWallet(wallets, askedCode) {
    const [code, setCode] = useState(
        () =>
            askedCode ??
            wallets.reduce((best, each) => (each.valueKobo > best.valueKobo ? each : best))
                .assetCode,
    );
    return [wallets.find(({ assetCode }) => assetCode === code), setCode];
}

export function AssetChips({ wallets, chosen, onChange }) {
    return (
        <Chips
            label="Asset"
            options={wallets.map(({ assetCode }) => [assetCode, assetCode])}
            value={chosen.assetCode}
            onChange={onChange}
        />
    );
}
