import { Inline, Labelled, Text, Touchable } from '../../components/ui';
import { radius, space, themedStyles } from '../../theme';
import { formatWait } from './wait';

/** What an exchange's withdrawal form calls a network: the 'TRC20' of 'Tron (TRC20)'. */
const shortName = (name) => name.match(/\((.+)\)/)?.[1] ?? name;

function Option({ name, waitSeconds, isChosen, onPress }) {
    const styles = useStyles();
    const wait = `About ${formatWait(waitSeconds)}`;
    return (
        <Touchable
            role="radio"
            aria-label={`${name}. ${wait}`}
            aria-checked={isChosen}
            style={[styles.option, isChosen && styles.chosen]}
            onPress={onPress}
        >
            <Text variant="strong" tone={isChosen ? 'good' : 'text'}>
                {shortName(name)}
            </Text>
            <Text variant="small" tone={isChosen ? 'good' : 'quiet'}>
                {wait}
            </Text>
        </Touchable>
    );
}

export function NetworkChoice({ networks, chosen, onChange }) {
    return (
        <Labelled
            label={networks.length > 1 ? 'Choose the network that the sender uses' : 'Network'}
        >
            <Inline role="radiogroup" aria-label="Network" wrap>
                {networks.map(({ network, name, waitSeconds }) => (
                    <Option
                        key={network}
                        name={name}
                        waitSeconds={waitSeconds}
                        isChosen={network === chosen.network}
                        onPress={() => onChange(network)}
                    />
                ))}
            </Inline>
        </Labelled>
    );
}

const useStyles = themedStyles((colors) => ({
    option: {
        flexGrow: 1,
        alignItems: 'center',
        minWidth: 86,
        paddingHorizontal: space.xs,
        paddingVertical: space.sm,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    chosen: {
        borderColor: colors.mark,
        backgroundColor: colors.wash,
        boxShadow: `0 0 0 1px ${colors.mark}`,
    },
}));
