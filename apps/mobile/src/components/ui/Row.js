import { StyleSheet, View } from 'react-native';
import { space, useColors } from '../../theme';
import { ChevronRight } from '../icons';
import { Amount } from './Amount';
import { Tile } from './Badges';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `lead` is a picture in the icon's place. `value` stands opposite the title and `badge` opposite the detail. `end` replaces the chevron. */
export function Row({
    icon,
    lead,
    tone = 'neutral',
    title,
    value,
    detail,
    badge,
    end,
    onPress,
    ...props
}) {
    const colors = useColors();
    const Frame = onPress ? Touchable : View;
    return (
        <Frame onPress={onPress} style={styles.row} {...props}>
            {lead ?? (icon && <Tile icon={icon} tone={tone} />)}
            <View style={styles.body}>
                <Inline spread>
                    <Text variant="strong">{title}</Text>
                    {value}
                </Inline>
                <Inline spread>
                    {Boolean(detail) && (
                        <Text variant="small" tone="quiet">
                            {detail}
                        </Text>
                    )}
                    {badge}
                </Inline>
            </View>
            {end ?? (onPress && !value && <ChevronRight size={18} color={colors.quiet} />)}
        </Frame>
    );
}

/** Labelled values, from `[label, value, {strong, code, exact}]`. One with no value is left out. */
export function Facts({ facts }) {
    return facts
        .filter(([, value]) => value)
        .map(([label, value, { strong, code, exact } = {}]) => (
            <Inline key={label} gap="lg" spread>
                <Text variant="small" tone="quiet">
                    {label}
                </Text>
                {exact || strong ? (
                    <Amount variant={strong ? 'strong' : 'label'} selectable>
                        {value}
                    </Amount>
                ) : (
                    <Text variant={code ? 'code' : 'label'} figures selectable>
                        {value}
                    </Text>
                )}
            </Inline>
        ));
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: 14,
    },
    body: { flex: 1, minWidth: 0, gap: 2 },
});
