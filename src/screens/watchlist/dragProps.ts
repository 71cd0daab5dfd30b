import type { ViewStyle } from 'react-native';

/** Above the system's touch slop, so that scrolling wins unless a handle is held. */
export const PLATFORM_LIST_PROPS: object = { activationDistance: 20 };

export const PLATFORM_HANDLE_STYLE: ViewStyle = {};
