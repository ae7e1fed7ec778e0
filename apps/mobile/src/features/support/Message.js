import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { Loaded, Text } from '../../components/ui';
import { radius, space, themedStyles } from '../../theme';

/** An image needs the user's token, which must not go in a URL. So it is fetched like any reply. */
async function fetchImage(url) {
    const blob = await api.get(url.replace('/api', ''), undefined, { responseType: 'blob' });
    return new Promise((resolve, reject) => {
        const reader = Object.assign(new FileReader(), {
            onload: () => resolve(reader.result),
            onerror: reject,
        });
        reader.readAsDataURL(blob);
    });
}

function Photo({ url }) {
    const styles = useStyles();
    const query = useQuery({
        queryKey: keys.image(url),
        queryFn: () => fetchImage(url),
        staleTime: 'static',
    });
    return (
        <Loaded query={query}>
            {(uri) => (
                <Image
                    aria-label="Attached photo"
                    source={{ uri }}
                    resizeMode="contain"
                    style={styles.photo}
                />
            )}
        </Loaded>
    );
}

export function Message({ message: { from, text, imageUrl, createdAt } }) {
    const styles = useStyles();
    return (
        <View style={[styles.bubble, styles[from]]}>
            {imageUrl && <Photo url={imageUrl} />}
            {text !== '' && <Text selectable>{text}</Text>}
            <Text variant="tiny" tone="quiet">
                {from === 'agent' ? 'Support' : 'You'} · {formatLagosDateTime(createdAt)}
            </Text>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    bubble: { maxWidth: '88%', gap: space.xs, padding: space.md, borderRadius: radius.md },
    user: { alignSelf: 'flex-end', backgroundColor: colors.tones.good.tint },
    agent: {
        alignSelf: 'flex-start',
        backgroundColor: colors.card,
        borderWidth: 1,
        borderColor: colors.line,
    },
    photo: { width: 200, height: 160 },
}));
