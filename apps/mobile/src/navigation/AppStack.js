import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors } from '../theme';

const { Navigator, Screen } = createNativeStackNavigator();
const NO_PAGE_TITLES = { enabled: false };

/**
 * A stack that starts at its first screen. `screens` has a function for each route name, which gives
 * the screen, so that its module is run only when it is opened. Screens draw their own headers.
 */
export function AppStack({ screens, children, ...container }) {
    const theme = {
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: useColors().page },
    };
    return (
        <NavigationContainer theme={theme} documentTitle={NO_PAGE_TITLES} {...container}>
            <Navigator screenOptions={{ headerShown: false }}>
                {Object.entries(screens).map(([name, getComponent]) => (
                    <Screen key={name} name={name} getComponent={getComponent} />
                ))}
            </Navigator>
            {children}
        </NavigationContainer>
    );
}
