import { formatCrypto, formatNaira, formatRate } from '@crypto-naira/shared/format';
import { midRate } from '@crypto-naira/shared/pricing';
import { useNavigation } from '@react-navigation/native';
import { LastUpdated } from '../../components/LastUpdated';
import { Button, Card, Facts, Inline, Screen, Stack, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { AssetChips, useChosenWallet } from '../market/AssetChips';
import { MarketNotice, marketProblem } from '../market/MarketNotice';
import { canReceive, isPriced } from '../market/offered';
import { usePrice } from '../market/usePrice';
import { WithWallets } from '../market/WithWallets';
import { PriceChart } from './PriceChart';

const FRAME = { tab: true, title: 'Wallets' };

function Wallets({ wallets, query }) {
    const { navigate } = useNavigation();
    const [wallet, chooseAsset] = useChosenWallet(wallets);
    const { asset, assetCode, balance, valueKobo } = wallet;
    const market = usePrice(assetCode);
    const canTrade = useIsOnline() && !marketProblem(asset, market);
    return (
        <Screen {...FRAME} onRefresh={query.refetch}>
            <AssetChips wallets={wallets} chosen={wallet} onChange={chooseAsset} />
            <LastUpdated query={query} />
            <Card>
                <Stack gap="xs">
                    <Text variant="label" tone="quiet">
                        {asset.name} balance
                    </Text>
                    <Text variant={balance.length > 12 ? 'heading' : 'display'} figures>
                        {formatCrypto(balance, assetCode)}
                    </Text>
                    <Text tone="quiet" figures>
                        {isPriced(wallet)
                            ? `Worth ${formatNaira(valueKobo)}`
                            : 'No naira value yet'}
                    </Text>
                </Stack>
                <Inline wrap>
                    <Button
                        grow
                        kind="secondary"
                        label="Receive"
                        disabled={!canReceive(wallet)}
                        onPress={() => navigate('Receive', { assetCode })}
                    />
                    <Button
                        grow
                        kind="secondary"
                        label="Buy"
                        disabled={!canTrade}
                        onPress={() => navigate('Buy', { assetCode })}
                    />
                    <Button
                        grow
                        label="Sell"
                        disabled={!canTrade}
                        onPress={() => navigate('Sell', { assetCode })}
                    />
                </Inline>
                {!canReceive(wallet) && (
                    <Text variant="small" tone="quiet">
                        We are not taking {assetCode} deposits now.
                    </Text>
                )}
            </Card>
            <MarketNotice asset={asset} market={market} />
            {isPriced(wallet) && (
                <Card>
                    <Facts
                        facts={[
                            [
                                `Price of 1 ${assetCode}`,
                                market.price ? formatRate(midRate(market.price)) : '…',
                                { strong: true },
                            ],
                        ]}
                    />
                    <PriceChart assetCode={assetCode} />
                </Card>
            )}
        </Screen>
    );
}

export function WalletsScreen() {
    return (
        <WithWallets {...FRAME}>
            {({ wallets }, query) => <Wallets wallets={wallets} query={query} />}
        </WithWallets>
    );
}
