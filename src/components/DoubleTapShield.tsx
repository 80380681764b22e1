import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent briefly after mounting. When a tap replaces the controls under the finger, this keeps the
 * second tap of a double tap from pressing the new ones. Change its `key` whenever they are replaced.
 */
export function DoubleTapShield() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isActive && (
      <View collapsable={false} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
    )
  );
}
