import type { ViewStyle } from 'react-native';

export const PLATFORM_LIST_PROPS: object = {};

export const PLATFORM_HANDLE_STYLE: ViewStyle = {};
