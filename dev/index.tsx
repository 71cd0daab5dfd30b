import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { App } from '../App';
import { PaletteProvider, usePalette } from '../src/context/PaletteContext';
import { createAppStore } from '../src/store/createAppStore';
import everydayScene from '../test/fixtures/scenes/everyday.json';
import { FakeChain } from '../test/support/FakeChain';
import { createSampleStore } from './createSampleStore';

const chain = new FakeChain(everydayScene);
chain.latencyMs = 150;

const store = createAppStore({
  createChainClient: chain.createClient,
  keyValueStore: createSampleStore(AsyncStorage),
});

function SampleNotice(): ReactNode {
  const { container, onContainer } = usePalette().tones.brand;
  return (
    <SafeAreaView edges={['top']} style={{ backgroundColor: container }}>
      <Text style={{ color: onContainer, fontSize: 12, padding: 4, textAlign: 'center' }}>
        Sample data: recorded positions, not mainnet
      </Text>
    </SafeAreaView>
  );
}

function SampleApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <PaletteProvider>
        <SampleNotice />
      </PaletteProvider>
      <App store={store} />
    </SafeAreaProvider>
  );
}

registerRootComponent(SampleApp);
