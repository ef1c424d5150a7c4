import type { LinkingOptions } from '@react-navigation/native';
import { screens, tabs } from './features';

const pathsOf = (entries: [string, { path: unknown }][]) =>
    Object.fromEntries(entries.map(([name, { path }]) => [name, path]));

/** Gives each screen an address on the web. Opened by address, a screen has the tabs behind it. */
export const linking = {
    prefixes: ['gallery://'],
    config: {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(Object.entries(tabs)) }, ...pathsOf(screens) },
    },
} as LinkingOptions<ReactNavigation.RootParamList>;
