import { type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** react-native-web's Text and TextInput are forwardRef objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<HTMLElement | null>): ReactNode;
}

/** Does what `adjustsFontSizeToFit` does on a phone. */
function shrinkToFit(element: HTMLElement, fontSize: number): void {
  element.style.fontSize = `${fontSize}px`;
  const fittingFraction = Math.min(1, element.clientWidth / element.scrollWidth || 1);
  element.style.fontSize = `${Math.floor(fontSize * fittingFraction)}px`;
}

function scaleComponent(component: ForwardRefComponent, fontScale: number): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, forwardedRef) {
    const { fontSize = 14, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
    const scale = Math.min(fontScale, maxScale);
    const elementRef = useRef<HTMLElement>(null);
    useImperativeHandle(forwardedRef, () => elementRef.current as HTMLElement);
    useLayoutEffect(() => {
      if (props.adjustsFontSizeToFit && elementRef.current) shrinkToFit(elementRef.current, fontSize * scale);
    });
    const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
    return renderUnscaled({ ...props, style: [props.style, scaledStyle] }, elementRef);
  };
}

/** Stands in for the phone's text size setting, which react-native-web does not have. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = fontScale));
  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as ForwardRefComponent, fontScale);
  }
}
