import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type {
    NativeStackNavigationOptions,
    NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

declare global {
    /** Each feature's `routes.ts` adds its screens' parameters here, which types `useNavigation`. */
    interface ScreenParams {
        Tabs: NavigatorScreenParams<Flat<TabParams>> | undefined;
    }
    /** Likewise for the five tabs. */
    interface TabParams {
        Library: undefined;
    }
    namespace ReactNavigation {
        interface RootParamList extends ScreenParams {}
    }
}

/** React Navigation needs a type, where the lists above must be interfaces to be added to. */
export type Flat<List> = { [Name in keyof List]: List[Name] };

export interface ScreenProps<Name extends keyof ScreenParams> {
    route: RouteProp<Flat<ScreenParams>, Name>;
    navigation: NativeStackNavigationProp<Flat<ScreenParams>, Name>;
}

export interface TabProps<Name extends keyof TabParams> {
    route: RouteProp<Flat<TabParams>, Name>;
}

/** The screen's address on the web, as React Navigation's linking takes it. */
type Path = string | { path: string; parse?: object; stringify?: object };

export interface Tab<Name extends keyof TabParams> {
    component: ComponentType<TabProps<Name>>;
    path: Path;
}

/** What a feature adds to the signed-in app. */
export interface FeatureRoutes {
    screens?: {
        [Name in keyof ScreenParams]?: {
            component: ComponentType<ScreenProps<Name>>;
            path: Path;
            options?: NativeStackNavigationOptions;
        };
    };
    /** Mounted once, above the screens, for as long as someone is signed in. */
    Resident?: ComponentType;
}
