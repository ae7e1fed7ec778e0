import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors } from '../theme';

const { Navigator, Screen } = createNativeStackNavigator();
const NO_PAGE_TITLES = { enabled: false };

/** A stack of `screens`, by route name. It starts at the first. Screens draw their own headers. */
export function AppStack({ screens, children, ...container }) {
    const theme = {
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: useColors().page },
    };
    return (
        <NavigationContainer theme={theme} documentTitle={NO_PAGE_TITLES} {...container}>
            <Navigator screenOptions={{ headerShown: false }}>
                {Object.entries(screens).map(([name, component]) => (
                    <Screen key={name} name={name} component={component} />
                ))}
            </Navigator>
            {children}
        </NavigationContainer>
    );
}
