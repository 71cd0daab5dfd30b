import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '../../../components/Card';
import { Control } from '../../../components/Control';
import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { moveAddress } from '../../../services/actions';
import { selectAddressById } from '../../../services/selectors';
import { activateAddress } from '../../../services/watchlist';
import type { StackNavigation } from '../../../type/navigation';
import type { WatchedAddress } from '../../../type/watchlist';
import { getAddressName } from '../../../utils/names';
import { PLATFORM_HANDLE_STYLE } from '../dragProps';
import { styles } from '../watchlistStyles';
import { RowBody } from './RowBody';
import { SwipeActions } from './SwipeActions';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props {
  addressId: string;
  onDragStart: () => void;
  onDelete: (entry: WatchedAddress) => void;
}

export function AddressRow({ addressId, onDragStart, onDelete }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const palette = usePalette();
  const entry = useAppSelector((state) => selectAddressById(state, addressId));
  const isSelected = useAppSelector((state) => state.watchlist.selectedId === addressId);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  if (!entry) return null;

  const openOverview = (): void => {
    // With a mouse, the release that ends a swipe also counts as a press.
    if (isSwiped) return;
    void dispatch(activateAddress(addressId));
    navigation.navigate('Tabs', { screen: 'Overview' });
  };

  const runAction = (actionName: string): void => {
    swipeable.current?.close();
    setIsSwiped(false);
    if (actionName === 'rename') navigation.navigate('AddressForm', { addressId });
    if (actionName === 'delete') onDelete(entry);
    if (actionName === 'moveUp') dispatch(moveAddress({ id: addressId, offset: -1 }));
    if (actionName === 'moveDown') dispatch(moveAddress({ id: addressId, offset: 1 }));
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => <SwipeActions isRevealed={isSwiped} onAction={runAction} />}
    >
      <Card style={[styles.rowCard, isSelected && { borderColor: palette.brand }]}>
        <RowBody
          entry={entry}
          isSelected={isSelected}
          onPress={openOverview}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
        />
        <Control
          testID="drag-handle"
          accessibilityLabel={`Reorder ${getAddressName(entry)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
          onPressIn={onDragStart}
          style={[styles.dragHandle, PLATFORM_HANDLE_STYLE]}
        >
          <Icon name="reorder-two" size={24} color={palette.strongOutline} />
        </Control>
      </Card>
    </Swipeable>
  );
}
