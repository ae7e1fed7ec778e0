import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

export function Card({ style, ...props }) {
    const styles = useStyles();
    return <View style={[styles.card, styles.padded, style]} {...props} />;
}

export function Divider() {
    return <View style={useStyles().divider} />;
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({ children }) {
    return (
        <View style={useStyles().card}>
            {Children.toArray(children).map((row, place) => (
                <Fragment key={row.key}>
                    {place > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}

/** One row of a long list, drawn as its slice of a RowGroup. */
export function RowSlice({ isFirst, isLast, children }) {
    const styles = useStyles();
    return (
        <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
            {children}
            {!isLast && <Divider />}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    card: {
        backgroundColor: colors.card,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.line,
    },
    padded: { padding: space.lg, gap: space.md },
    divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
    openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
