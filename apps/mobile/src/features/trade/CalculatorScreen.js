import { useState } from 'react';
import { Chips, Screen } from '../../components/ui';
import { useChosenWallet } from '../market/AssetChips';
import { MarketNotice } from '../market/MarketNotice';
import { WithWallets } from '../market/WithWallets';
import { proceedsOf } from './review';
import { TradeFields } from './TradeFields';
import { useAmounts } from './useAmounts';

const SIDES = [
    ['buy', 'Buy'],
    ['sell', 'Sell'],
];

function Calculation({ wallets }) {
    const [side, setSide] = useState('buy');
    const [wallet, chooseAsset] = useChosenWallet(wallets, 'BTC');
    const amounts = useAmounts(side, wallet.asset);
    const trade = amounts.preview;
    const facts = [
        ['You receive', trade && proceedsOf({ ...trade, side, ...wallet }), { strong: true }],
    ];
    return (
        <Screen title="Calculator">
            <Chips label="Direction" options={SIDES} value={side} onChange={setSide} />
            <TradeFields
                {...{ side, wallets, wallet, amounts, trade, facts }}
                onAsset={chooseAsset}
            >
                <MarketNotice asset={wallet.asset} market={amounts} />
            </TradeFields>
        </Screen>
    );
}

export function CalculatorScreen() {
    return (
        <WithWallets title="Calculator">
            {({ wallets }) => <Calculation wallets={wallets} />}
        </WithWallets>
    );
}
