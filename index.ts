import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createRpcClientFactory } from './src/rpc/createRpcClientFactory';
import { createAppStore } from './src/store/createAppStore';

const store = createAppStore({
  createChainClient: createRpcClientFactory(),
  keyValueStore: AsyncStorage,
});

registerRootComponent(() => createElement(App, { store }));
