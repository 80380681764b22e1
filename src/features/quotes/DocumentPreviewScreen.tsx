import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { StackScreenProps } from '@/navigation/routes';

export function DocumentPreviewScreen({ navigation, route }: StackScreenProps<'DocumentPreview'>) {
  const { HtmlPreview } = useDeviceServices();
  const { left, right, bottom } = useSafeAreaInsets();

  return (
    <Screen title={route.params.title} onBack={navigation.goBack}>
      <View style={[styles.page, { marginLeft: left, marginRight: right, marginBottom: bottom }]}>
        <HtmlPreview html={route.params.html} accessibilityLabel="Zoomable document" isInteractive />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
