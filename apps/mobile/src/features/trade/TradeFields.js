import { AssetChips } from '../market/AssetChips';
import { AmountFields, Breakdown } from './AmountFields';

/** The coin, the two amounts and the breakdown, which Sell, Buy and the calculator share. `children` go under the amounts. */
export function TradeFields({ wallets, wallet, onAsset, amounts, facts, children, ...fields }) {
    const shown = { side: fields.side, assetCode: wallet.assetCode, trade: fields.trade };
    function changeAsset(code) {
        onAsset(code);
        amounts.forgetCrypto();
    }
    return (
        <>
            <AssetChips wallets={wallets} chosen={wallet} onChange={changeAsset} />
            <AmountFields {...fields} {...shown} amounts={amounts} />
            {children}
            <Breakdown {...shown} price={amounts.price} more={facts} />
        </>
    );
}
