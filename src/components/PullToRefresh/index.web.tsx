import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';

const MIN_PULL_DISTANCE = 80;

function getTouchY(event: GestureResponderEvent): number {
  return event.nativeEvent.changedTouches[0]?.pageY ?? 0;
}

function isScrolledToTop(event: GestureResponderEvent): boolean {
  const wrapper = event.currentTarget as unknown as HTMLElement;
  return wrapper.firstElementChild?.scrollTop === 0;
}

/** react-native-web's own control ignores pulls. The scroll view arrives as `children`. */
function WebRefreshControl(props: RefreshControlProps): ReactNode {
  const { enabled = true, onRefresh, style, children } = props;
  const pullStartY = useRef<number | null>(null);
  return (
    <View
      style={style}
      onTouchStart={(event) => {
        pullStartY.current = isScrolledToTop(event) ? getTouchY(event) : null;
      }}
      onTouchMove={() => {
        if (!enabled) pullStartY.current = null;
      }}
      onTouchEnd={(event) => {
        const startY = pullStartY.current;
        if (startY !== null && getTouchY(event) - startY >= MIN_PULL_DISTANCE) onRefresh?.();
      }}
    >
      {children}
    </View>
  );
}

export { WebRefreshControl as ListRefreshControl, WebRefreshControl as PageRefreshControl };
