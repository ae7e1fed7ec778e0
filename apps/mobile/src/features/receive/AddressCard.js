import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { CopyButton } from '../../components/CopyButton';
import { Share2 } from '../../components/icons';
import { Button, Card, Inline, Loaded, Text } from '../../components/ui';
import { shareText } from '../../platform/share';
import { radius, space } from '../../theme';

/** People check a pasted address by its two ends, so those stand out. */
const END = 6;

function Address({ address }) {
    const end = (text) => (
        <Text variant="code" tone="good" style={styles.end}>
            {text}
        </Text>
    );
    return (
        <Text variant="code" center selectable style={styles.address}>
            {end(address.slice(0, END))}
            {address.slice(END, -END)}
            {end(address.slice(-END))}
        </Text>
    );
}

function ShareButton({ assetCode, networkName, address, memo }) {
    const lines = [
        `Send only ${assetCode} on the ${networkName} network to:`,
        address,
        memo && `Memo: ${memo}`,
    ];
    const share = () => shareText(lines.filter(Boolean).join('\n'));
    return <Button grow kind="secondary" icon={Share2} label="Share" onPress={share} />;
}

export function AddressCard({ assetCode, network, name, confirmations }) {
    const query = useQuery({
        queryKey: keys.address(assetCode, network),
        queryFn: () => api.get(`/wallets/${assetCode}/address`, { network }),
        staleTime: Infinity,
    });
    return (
        <Loaded query={query}>
            {({ address, memo }) => (
                <Card>
                    <View role="img" aria-label="QR code of the address" style={styles.code}>
                        <QRCode value={address} size={148} />
                    </View>
                    <Address address={address} />
                    <Inline wrap>
                        <CopyButton grow label="Copy address" text={address} />
                        {shareText && (
                            <ShareButton
                                assetCode={assetCode}
                                networkName={name}
                                address={address}
                                memo={memo}
                            />
                        )}
                    </Inline>
                    {memo && (
                        <CopyButton
                            kind="secondary"
                            label={`Copy the memo, ${memo}, too`}
                            text={memo}
                        />
                    )}
                    <Text variant="small" tone="quiet" center>
                        Credited after {confirmations} confirmation{confirmations === 1 ? '' : 's'}
                    </Text>
                </Card>
            )}
        </Loaded>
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
    end: { fontWeight: 'bold' },
    // Narrow enough that every network's address breaks into two fair lines.
    address: { alignSelf: 'center', width: 236 },
});
