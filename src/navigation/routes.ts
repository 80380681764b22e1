import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuoteScope } from '@/domain/quoteFilter';

export type TabParamList = {
  Dashboard: undefined;
  /** A new `request` object resets the search and status, and shows its scope, or all quotes without one. */
  Quotes: { request: { scope?: QuoteScope } } | undefined;
  Clients: undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `quoteId` edits a Draft, `clientId` starts a quote for a client, and `resumeDraft` continues unsaved work. */
  QuoteEditor: { quoteId?: string; clientId?: string; resumeDraft?: boolean } | undefined;
  /** `startSharing` opens the share sheet once, on arrival. */
  QuoteDetail: { quoteId: string; startSharing?: boolean };
  DocumentPreview: { title: string; html: string };
  Signature: { quoteId: string };
  ClientDetail: { clientId: string };
  ClientEditor: { clientId: string } | undefined;
  ServiceEditor: { serviceId: string } | undefined;
  PackageEditor: { packageId: string } | undefined;
  CsvImport: { recordType: 'clients' | 'services' };
  CompanySettings: undefined;
  PdfStyleSettings: undefined;
  DefaultsSettings: undefined;
  NumberingSettings: undefined;
  TermsSettings: undefined;
  Backup: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

/** Works in any screen. In a tab, stack actions such as `push` reach the stack above it. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
