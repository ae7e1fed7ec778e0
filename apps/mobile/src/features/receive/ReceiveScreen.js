import { formatNaira } from '@crypto-naira/shared/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLimits } from '../../api/queries';
import { CircleAlert, QrCode } from '../../components/icons';
import { Empty, Notice, Screen } from '../../components/ui';
import { AssetChips } from '../market/AssetChips';
import { canReceive, findWallet, isHeld } from '../market/offered';
import { WithWallets } from '../market/WithWallets';
import { AddressCard } from './AddressCard';
import { Arrivals } from './Arrivals';
import { NetworkChoice } from './NetworkChoice';

function SellingLimit() {
    const { navigate } = useNavigation();
    const limits = useLimits().data;
    if (limits?.tier !== 1) return null;
    return (
        <Notice tone="info" actions={[['Raise my limit', () => navigate('RaiseLimit')]]}>
            You can receive any amount, and sell up to {formatNaira(limits.perTxKobo)} at a time and{' '}
            {formatNaira(limits.dailyKobo)} a day.
        </Notice>
    );
}

function WhereToSend({ assetCode, networks }) {
    const [wanted, setWanted] = useState();
    const chosen = networks.find(({ network }) => network === wanted) ?? networks[0];
    if (!chosen) {
        return (
            <Empty icon={QrCode} title={`We are not taking ${assetCode} deposits now`}>
                Do not send {assetCode} to an address that you saved earlier. What you hold is safe.
            </Empty>
        );
    }
    return (
        <>
            <NetworkChoice networks={networks} chosen={chosen} onChange={setWanted} />
            <Notice tone="waiting" icon={CircleAlert}>
                Send only {assetCode} on the {chosen.name} network. Anything else may be lost.
            </Notice>
            {/* The key keeps "Copied" from standing under another address than the one copied. */}
            <AddressCard key={`${assetCode} ${chosen.network}`} assetCode={assetCode} {...chosen} />
            <SellingLimit />
        </>
    );
}

function Receive({ wallets, askedCode }) {
    // An asset that is taken off offer stays chosen, so that no other's address takes its place.
    const [assetCode, chooseAsset] = useState(
        askedCode ?? (wallets.find(canReceive) ?? wallets[0]).assetCode,
    );
    return (
        <Screen title={`Receive ${assetCode}`} footer={<Arrivals wallets={wallets} />}>
            <AssetChips
                wallets={wallets.filter((wallet) => canReceive(wallet) || isHeld(wallet))}
                chosen={{ assetCode }}
                onChange={chooseAsset}
            />
            <WhereToSend
                assetCode={assetCode}
                networks={findWallet(wallets, assetCode)?.networks ?? []}
            />
        </Screen>
    );
}

export function ReceiveScreen({ route }) {
    return (
        <WithWallets title="Receive">
            {({ wallets }) => <Receive wallets={wallets} askedCode={route.params?.assetCode} />}
        </WithWallets>
    );
}
