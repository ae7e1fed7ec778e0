import { useState } from 'react';
import { Chips } from '../../components/ui';
import { findWallet, mostValuable } from './offered';

/** The chosen wallet: at first the one asked for, or else the most valuable. */
export function useChosenWallet(wallets, askedCode) {
    const [code, setCode] = useState(() => askedCode ?? mostValuable(wallets).assetCode);
    return [findWallet(wallets, code) ?? mostValuable(wallets), setCode];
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
