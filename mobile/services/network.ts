import NetInfo from '@react-native-community/netinfo';

// By default it asks Google whether the internet is there. Import it only through this module.
NetInfo.configure({ reachabilityShouldRun: () => false });

export { NetInfo };
