import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Control } from '../../components/Control';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { StorageBanners } from '../../components/StorageBanners';
import { MAX_ADDRESS_COUNT } from '../../constants/limits';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { showToast } from '../../services/actions';
import { refreshAllAddresses } from '../../services/refresh';
import { selectAddresses } from '../../services/selectors';
import { selectIsAnyLoading } from '../../store/selectors';
import type { StackNavigation } from '../../type/navigation';
import { WATCHLIST_FULL_MESSAGE } from '../../utils/validateAddressForm';
import { AddressList } from './components/AddressList';
import { styles } from './watchlistStyles';

function RefreshAllButton(): ReactNode {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(selectIsAnyLoading);
  return <RefreshButton isBusy={isLoading} onPress={() => dispatch(refreshAllAddresses())} />;
}

export function WatchlistScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const palette = usePalette();
  const addressCount = useAppSelector((state) => selectAddresses(state).length);

  function openAddForm(): void {
    if (addressCount >= MAX_ADDRESS_COUNT) dispatch(showToast(WATCHLIST_FULL_MESSAGE));
    else navigation.navigate('AddressForm', {});
  }

  if (addressCount === 0) {
    return (
      <Screen title="Watchlist">
        <ScrollPage>
          <StorageBanners />
          <EmptyState
            icon="eye-outline"
            title="Add an Ethereum address to start"
            help="See its Compound v2 position and how far it is from liquidation. Plimsoll only reads, and never connects to a wallet."
          >
            <Button
              label="Add address"
              icon="add"
              variant="filled"
              testID="add-address"
              onPress={openAddForm}
            />
          </EmptyState>
        </ScrollPage>
      </Screen>
    );
  }

  return (
    <Screen title="Watchlist" headerAction={<RefreshAllButton />}>
      <AddressList />
      <Control
        accessibilityLabel="Add address"
        testID="add-address"
        onPress={openAddForm}
        style={[
          styles.addButton,
          { backgroundColor: palette.tones.brand.accent, boxShadow: palette.cardShadow },
        ]}
      >
        <Icon name="add" size={28} color={palette.onAccent} />
      </Control>
    </Screen>
  );
}
