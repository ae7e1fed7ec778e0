import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Tile } from './Badges';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { Text } from './Text';

export function Empty({ icon, title, action, onAction, children }) {
    return (
        <Card style={useStyles().empty}>
            <Tile icon={icon} size={52} />
            <Text variant="heading" center>
                {title}
            </Text>
            <Text variant="small" tone="quiet" center>
                {children}
            </Text>
            {action && <Button label={action} onPress={onAction} />}
        </Card>
    );
}

function Placeholder() {
    const styles = useStyles();
    return (
        <Card role="progressbar" aria-label="Loading">
            {['45%', '85%', '65%'].map((width) => (
                <View key={width} style={[styles.bar, { width }]} />
            ))}
        </Card>
    );
}

/** Shows `children(data)` once a query has data. Until then it shows loading, or the error with a retry. */
export function Loaded({ query, children }) {
    if (query.data !== undefined) return children(query.data);
    if (!query.isError) return <Placeholder />;
    return <Notice actions={[['Try again', () => query.refetch()]]}>{query.error.message}</Notice>;
}

const useStyles = themedStyles((colors) => ({
    empty: { alignItems: 'center', paddingVertical: space.xxl },
    bar: { height: 18, borderRadius: radius.sm, backgroundColor: colors.well },
}));
