import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { buildNavigationTheme } from '../context/libraryThemes';
import { usePalette } from '../context/PaletteContext';
import { AddressFormScreen } from '../screens/addressForm/AddressFormScreen';
import { DocumentScreen } from '../screens/document/DocumentScreen';
import { MarketDetailScreen } from '../screens/marketDetail/MarketDetailScreen';
import type { StackRoutes } from '../type/navigation';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactNode {
  const theme = buildNavigationTheme(usePalette());
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="MarketDetail" component={MarketDetailScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen
          name="AddressForm"
          component={AddressFormScreen}
          options={{ presentation: 'modal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
