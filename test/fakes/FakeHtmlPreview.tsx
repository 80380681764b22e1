import { View } from 'react-native';

import type { HtmlPreviewProps } from '@/device/views';

/** Read the document with `screen.getByLabelText(label).props.html`. */
export function FakeHtmlPreview(props: HtmlPreviewProps) {
  return <View testID="html-preview" accessible accessibilityRole="image" {...props} />;
}
