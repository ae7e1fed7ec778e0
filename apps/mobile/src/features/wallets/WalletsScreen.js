import { formatNaira, formatRate, formatShortCrypto } from '@crypto-naira/shared/format';
import { midRate } from '@crypto-naira/shared/pricing';
import { useNavigation, useRoute } from '@react-navigation/native';
import { LastUpdated } from '../../components/LastUpdated';
import { Amount, Button, Card, Facts, Inline, Screen, Stack, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { AssetChips } from '../market/AssetChips';
import { MarketNotice, marketProblem } from '../market/MarketNotice';
import { canReceive, findWallet, isPriced } from '../market/offered';
import { usePrice } from '../market/usePrice';
import { WithWallets } from '../market/WithWallets';
import { PriceChart } from './PriceChart';

const FRAME = { tab: true, title: 'Wallets' };

function Wallets({ wallets, query }) {
    const { navigate, setParams } = useNavigation();
    const wallet = findWallet(wallets, useRoute().params?.assetCode) ?? wallets[0];
    const { asset, assetCode, balance, valueKobo } = wallet;
    const market = usePrice(assetCode, 15_000);
    const canTrade = useIsOnline() && !marketProblem(asset, market);
    return (
        <Screen {...FRAME} onRefresh={query.refetch}>
            <AssetChips
                wallets={wallets}
                chosen={wallet}
                onChange={(code) => setParams({ assetCode: code })}
            />
            <LastUpdated query={query} />
            <Card>
                <Stack gap="xs">
                    <Text variant="label" tone="quiet">
                        {asset.name} balance
                    </Text>
                    <Amount variant="display">{formatShortCrypto(balance, assetCode)}</Amount>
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
