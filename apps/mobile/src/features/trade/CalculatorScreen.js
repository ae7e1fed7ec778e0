import { useState } from 'react';
import { Chips, Screen } from '../../components/ui';
import { AssetChips, useChosenWallet } from '../market/AssetChips';
import { MarketNotice } from '../market/MarketNotice';
import { WithWallets } from '../market/WithWallets';
import { AmountFields, Breakdown } from './AmountFields';
import { useAmounts } from './useAmounts';

const SIDES = [
    ['buy', 'Buy'],
    ['sell', 'Sell'],
];

function Calculator({ wallets }) {
    const [side, setSide] = useState('buy');
    const [wallet, chooseAsset] = useChosenWallet(wallets, wallets[0].assetCode);
    const amounts = useAmounts(side, wallet.asset);
    const shown = { side, assetCode: wallet.assetCode, trade: amounts.preview };

    function changeSide(chosen) {
        // A purchase has no payout, so the naira value stands in for it.
        if (amounts.typed.field === 'payoutKobo') amounts.type('nairaKobo', amounts.typed.text);
        setSide(chosen);
    }
    return (
        <Screen title="Calculator">
            <Chips label="Direction" options={SIDES} value={side} onChange={changeSide} />
            <AssetChips wallets={wallets} chosen={wallet} onChange={chooseAsset} />
            <MarketNotice asset={wallet.asset} market={amounts} />
            <AmountFields {...shown} amounts={amounts} />
            <Breakdown {...shown} price={amounts.price} />
        </Screen>
    );
}

export function CalculatorScreen() {
    return (
        <WithWallets title="Calculator">
            {({ wallets }) => <Calculator wallets={wallets} />}
        </WithWallets>
    );
}
