import { grouped, shortCrypto } from '@crypto-naira/shared/format';
import { useState } from 'react';
import { Chips } from '../../components/ui';
import { CoinIcon } from './CoinIcon';
import { findWallet, isHeld } from './offered';

/** The chosen wallet: at first the one asked for, or else the first. */
export function useChosenWallet(wallets, askedCode) {
    const [code, setCode] = useState(askedCode ?? wallets[0].assetCode);
    return [findWallet(wallets, code) ?? wallets[0], setCode];
}

export function AssetChips({ wallets, chosen, onChange }) {
    // They keep the order that they opened in, so that none moves under a finger.
    const [order] = useState(() =>
        [chosen, ...wallets].map(({ assetCode }) => assetCode).reverse(),
    );
    const placeOf = ({ assetCode }) => -order.lastIndexOf(assetCode);
    const options = [...wallets]
        .sort((one, other) => placeOf(one) - placeOf(other))
        .map((wallet) => [
            wallet.assetCode,
            wallet.assetCode,
            {
                lead: <CoinIcon code={wallet.assetCode} size={28} />,
                detail: isHeld(wallet) && grouped(shortCrypto(wallet.balance)),
            },
        ]);
    return <Chips label="Asset" options={options} value={chosen.assetCode} onChange={onChange} />;
}
