import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { StorageBanners } from '../../components/StorageBanners';
import { DISCLAIMER, DOCUMENTS } from '../../constants/documents';
import { useAppDispatch } from '../../hooks/useStore';
import { clearAllData } from '../../services/persistence';
import { openPublisherLink } from '../../services/publisherLinks';
import type { StackNavigation } from '../../type/navigation';
import type { DocumentName } from '../../type/settings';
import { EndpointForm } from './components/EndpointForm';
import { IntervalPicker } from './components/IntervalPicker';
import { ActionItem, ItemGroup, ValueItem } from './components/SettingsItems';
import { ITEM_TEXT_INSET } from './settingsStyles';

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  // Remounts the endpoint form, so that clearing also drops a URL that was typed but not saved.
  const [clearCount, setClearCount] = useState(0);

  async function openDocument(name: DocumentName): Promise<void> {
    if (!(await openPublisherLink(name))) navigation.navigate('Document', { name });
  }

  function clearData(): void {
    void dispatch(clearAllData());
    setClearCount(clearCount + 1);
    navigation.navigate('Tabs', { screen: 'Watchlist' });
  }

  return (
    <Screen title="Settings">
      <ScrollPage isNarrow>
        <StorageBanners />
        <ItemGroup title="Endpoint">
          <EndpointForm key={clearCount} />
        </ItemGroup>
        <ItemGroup title="Auto-refresh">
          <IntervalPicker />
        </ItemGroup>
        <ItemGroup title="Display">
          <ValueItem icon="cash-outline" label="Currency" value="USD" />
        </ItemGroup>
        <ItemGroup title="About">
          <ActionItem
            icon="lock-closed-outline"
            label={DOCUMENTS.privacy.title}
            onPress={() => openDocument('privacy')}
          />
          <Divider inset={ITEM_TEXT_INSET} />
          <ActionItem
            icon="help-buoy-outline"
            label={DOCUMENTS.support.title}
            onPress={() => openDocument('support')}
          />
          <Divider inset={ITEM_TEXT_INSET} />
          <ValueItem
            icon="information-circle-outline"
            label="Version"
            value={Constants.expoConfig?.version}
          />
          <AppText variant="note" isSecondary>
            {DISCLAIMER}
          </AppText>
        </ItemGroup>
        <ItemGroup title="Data">
          <ActionItem
            icon="trash-outline"
            label="Clear all data"
            isDestructive
            onPress={() => setIsConfirmingClear(true)}
          />
        </ItemGroup>
      </ScrollPage>
      <ConfirmDialog
        isVisible={isConfirmingClear}
        title="Clear all data?"
        message="This removes your watchlist, saved figures and settings from this device. There is no backup."
        confirmLabel="Clear"
        onConfirm={clearData}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
