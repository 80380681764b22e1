import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupScreen } from '@/features/backup/BackupScreen';
import { ClientDetailScreen } from '@/features/clients/ClientDetailScreen';
import { ClientEditorScreen } from '@/features/clients/ClientEditorScreen';
import { CsvImportScreen } from '@/features/csv-import/CsvImportScreen';
import { PackageEditorScreen } from '@/features/library/PackageEditorScreen';
import { ServiceEditorScreen } from '@/features/library/ServiceEditorScreen';
import { QuoteEditorScreen } from '@/features/quote-editor/QuoteEditorScreen';
import { DocumentPreviewScreen } from '@/features/quotes/DocumentPreviewScreen';
import { QuoteDetailScreen } from '@/features/quotes/QuoteDetailScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { CompanySettingsScreen } from '@/features/settings/CompanySettingsScreen';
import { DefaultsSettingsScreen } from '@/features/settings/DefaultsSettingsScreen';
import { NumberingSettingsScreen } from '@/features/settings/NumberingSettingsScreen';
import { PdfStyleSettingsScreen } from '@/features/settings/PdfStyleSettingsScreen';
import { TermsSettingsScreen } from '@/features/settings/TermsSettingsScreen';
import { SignatureScreen } from '@/features/signature/SignatureScreen';
import { useLifecycleTasks } from '@/hooks/useLifecycleTasks';
import { useTheme } from '@/theme/useTheme';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useScreenOptions } from './useScreenOptions';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { stackOptions } = useScreenOptions();
  useLifecycleTasks();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  // With Metro's inline requires, getComponent defers each screen's modules until it first opens.
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="QuoteEditor" getComponent={() => QuoteEditorScreen} />
        <Stack.Screen name="QuoteDetail" getComponent={() => QuoteDetailScreen} />
        <Stack.Screen name="DocumentPreview" getComponent={() => DocumentPreviewScreen} />
        <Stack.Screen name="Signature" getComponent={() => SignatureScreen} />
        <Stack.Screen name="ClientDetail" getComponent={() => ClientDetailScreen} />
        <Stack.Screen name="ClientEditor" getComponent={() => ClientEditorScreen} />
        <Stack.Screen name="ServiceEditor" getComponent={() => ServiceEditorScreen} />
        <Stack.Screen name="PackageEditor" getComponent={() => PackageEditorScreen} />
        <Stack.Screen name="CsvImport" getComponent={() => CsvImportScreen} />
        <Stack.Screen name="CompanySettings" getComponent={() => CompanySettingsScreen} />
        <Stack.Screen name="PdfStyleSettings" getComponent={() => PdfStyleSettingsScreen} />
        <Stack.Screen name="DefaultsSettings" getComponent={() => DefaultsSettingsScreen} />
        <Stack.Screen name="NumberingSettings" getComponent={() => NumberingSettingsScreen} />
        <Stack.Screen name="TermsSettings" getComponent={() => TermsSettingsScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
