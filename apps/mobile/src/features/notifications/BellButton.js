import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Bell } from '../../components/icons';
import { IconButton, Text } from '../../components/ui';
import { radius, space, themedStyles } from '../../theme';
import { useUnreadCount } from './inbox';

export function BellButton() {
    const styles = useStyles();
    const { navigate } = useNavigation();
    const unread = useUnreadCount();
    const count = unread > 99 ? '99+' : unread;
    return (
        <IconButton
            label={unread ? `Notifications, ${count} unread` : 'Notifications'}
            icon={Bell}
            onPress={() => navigate('Notifications')}
        >
            {unread > 0 && (
                <View style={styles.badge}>
                    <Text variant="tiny" tone="onFill" center allowFontScaling={false}>
                        {count}
                    </Text>
                </View>
            )}
        </IconButton>
    );
}

const useStyles = themedStyles((colors) => ({
    badge: {
        position: 'absolute',
        top: 2,
        right: 0,
        minWidth: 18,
        paddingHorizontal: space.xs,
        paddingVertical: 1,
        borderRadius: radius.round,
        backgroundColor: colors.fill,
    },
}));
