import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CatalogRoutes } from './routes/catalog';
import type { CustomerRoutes } from './routes/customers';
import type { EventRoutes } from './routes/events';
import type { ImportRoutes } from './routes/imports';
import type { OrderRoutes } from './routes/orders';
import type { RoundRoutes } from './routes/rounds';
import type { SalesRoutes } from './routes/sales';
import type { SettingsRoutes } from './routes/settings';

export type TabRoutes = Record<'Customers' | 'Catalog' | 'Orders' | 'Rounds' | 'Analyses' | 'Settings', undefined>;

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & CustomerRoutes &
  CatalogRoutes &
  ImportRoutes &
  OrderRoutes &
  EventRoutes &
  RoundRoutes &
  SalesRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type ScreenRegistry<Names extends keyof StackRoutes> = { [Name in Names]: ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
