import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { create } from 'zustand';

declare global {
  interface Window {
    /** Simulates the system text size; 1 is the default and 2 is 200%. */
    setFontScale(fontScale: number): void;
  }
}

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

const useFontScale = create<number>(() => 1);

/** Applies `fontScale` as React Native does: to the font size and line height, up to the cap. */
function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function addFontScaling(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    return renderUnscaled(scaleTextProps(props, useFontScale()), ref);
  };
}

/**
 * Adds the system text size to react-native-web, which has a constant `fontScale` of 1 and ignores
 * `maxFontSizeMultiplier`. Call it before the first render, so that its listener runs first.
 */
export function installFontScale(): void {
  addFontScaling(Text as unknown as ForwardRefComponent);
  addFontScaling(TextInput as unknown as ForwardRefComponent);
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = useFontScale.getState();
  });
  window.setFontScale = fontScale => {
    useFontScale.setState(fontScale, true);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
