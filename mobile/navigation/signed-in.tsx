import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useDeferredValue, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rootNavigation } from '@/services/navigation';
import { queryClient } from '@/services/query-client';
import { headerFont, useColors, useIsDark, useIsWide } from '@/theme';
import { headerBackIcon } from './back-icon';
import { features, screens, tabs } from './features';
import { linking } from './linking';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

function Tabs(): ReactElement {
    return (
        <BottomTabs.Navigator
            backBehavior="history"
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{
                headerShown: false,
                tabBarPosition: useIsWide() ? 'left' : 'bottom',
                sceneStyle: { overflow: 'hidden' },
            }}
        >
            {Object.entries(tabs).map(([name, tab]) => (
                <BottomTabs.Screen
                    key={name}
                    name={name}
                    component={tab.component as ComponentType}
                />
            ))}
        </BottomTabs.Navigator>
    );
}

function useNavigationTheme(): Theme {
    const { surface, ink, line, action } = useColors();
    const base = useIsDark() ? DarkTheme : DefaultTheme;
    return {
        ...base,
        colors: {
            ...base.colors,
            primary: action,
            background: surface,
            card: surface,
            text: ink,
            border: line,
        },
    };
}

function Screens(): ReactElement {
    // A phone on its side has its camera or its buttons there.
    const { left, right } = useSafeAreaInsets();
    const contentStyle = { paddingLeft: left, paddingRight: right };
    return (
        <NavigationContainer
            ref={rootNavigation}
            linking={linking}
            theme={useNavigationTheme()}
            documentTitle={{
                formatter: (options, route) => `${options?.title ?? route?.name} · Gallery`,
            }}
        >
            <StatusBar style="auto" />
            <BottomSheetModalProvider>
                <Stack.Navigator
                    screenOptions={{
                        headerBackButtonDisplayMode: 'minimal',
                        headerBackIcon,
                        headerTitleStyle: headerFont,
                        contentStyle,
                    }}
                >
                    <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
                    {screens.map(([name, { component, options }]) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component as ComponentType}
                            options={options}
                        />
                    ))}
                </Stack.Navigator>
                {Object.entries(features).map(
                    ([name, { Resident }]) => Resident && <Resident key={name} />
                )}
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}

export function SignedIn(): ReactElement | null {
    // What one account loaded must never show for the next.
    useEffect(() => () => queryClient.clear(), []);
    // Deferred work is drawn in slices, between which the first answers are taken in.
    return useDeferredValue(true, false) ? <Screens /> : null;
}
