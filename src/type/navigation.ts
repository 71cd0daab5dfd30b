import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DocumentName } from './settings';

export type TabRoutes = {
  Watchlist: undefined;
  Overview: undefined;
  Supply: undefined;
  Borrow: undefined;
  Risk: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  AddressForm: { addressId?: string };
  MarketDetail: { cTokenAddress: string };
  Document: { name: DocumentName };
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
