import { formatNaira } from '@crypto-naira/shared/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { keys } from '../../api/keys';
import { useGet, useLimits } from '../../api/queries';
import { CopyButton } from '../../components/CopyButton';
import { CircleAlert } from '../../components/icons';
import { Card, Facts, Loaded, Notice, Screen, Text } from '../../components/ui';
import { radius, space } from '../../theme';
import { RAISE_LIMIT } from '../support/drafts';
import { AssetChips, useChosenWallet } from './AssetChips';
import { WithWallets } from './WithWallets';

function Address({ asset }) {
    const query = useGet(keys.address(asset.code), `/wallets/${asset.code}/address`, {
        staleTime: Infinity,
    });
    return (
        <Loaded query={query}>
            {({ address, memo }) => (
                <Card>
                    <View role="img" aria-label="QR code of the address" style={styles.code}>
                        <QRCode value={address} size={164} />
                    </View>
                    <Text variant="label" center selectable>
                        {address}
                    </Text>
                    <CopyButton label="Copy address" text={address} />
                    {memo && (
                        <CopyButton
                            kind="secondary"
                            label={`Copy the memo, ${memo}, too`}
                            text={memo}
                        />
                    )}
                    <Facts
                        facts={[
                            ['Network', asset.networkName],
                            ['Credited after', `${asset.confirmations} confirmations`],
                        ]}
                    />
                </Card>
            )}
        </Loaded>
    );
}

function SellingLimit() {
    const { navigate } = useNavigation();
    const limits = useLimits().data;
    if (limits?.tier !== 1) return null;
    return (
        <Notice tone="info" actions={[['Raise my limit', () => navigate('Ticket', RAISE_LIMIT)]]}>
            You can receive any amount, and sell up to {formatNaira(limits.perTxKobo)} at a time and{' '}
            {formatNaira(limits.dailyKobo)} a day.
        </Notice>
    );
}

function Receive({ wallets, assetCode }) {
    const [wallet, chooseAsset] = useChosenWallet(wallets, assetCode);
    const { asset } = wallet;
    return (
        <Screen title={`Receive ${asset.code}`}>
            <AssetChips wallets={wallets} chosen={wallet} onChange={chooseAsset} />
            <Notice tone="waiting" icon={CircleAlert}>
                Send only {asset.code} on the {asset.networkName} network. Anything else may be
                lost.
            </Notice>
            <Address asset={asset} />
            <SellingLimit />
        </Screen>
    );
}

export function ReceiveScreen({ route }) {
    return (
        <WithWallets title="Receive">
            {({ wallets }) => <Receive wallets={wallets} assetCode={route.params?.assetCode} />}
        </WithWallets>
    );
}

const styles = StyleSheet.create({
    // Scanners need a white margin, in dark mode too.
    code: {
        alignSelf: 'center',
        padding: space.md,
        borderRadius: radius.sm,
        backgroundColor: 'white',
    },
});
