// A list built on gesture-handler scrolls on Android only with that library's refresh control.
export { RefreshControl as ListRefreshControl } from 'react-native-gesture-handler';
export { RefreshControl as PageRefreshControl } from 'react-native';
