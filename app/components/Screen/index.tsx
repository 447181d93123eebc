import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '@/config/layout';
import { SIZES, useColors } from '@/config/theme';

interface ScreenProps {
  children: ReactNode;
  /** Uses the whole width of a tablet, for image grids and documents. */
  isWide?: boolean;
}

/** The root of every screen. The bottom inset belongs to its last child: a footer, a list, or the tab bar. */
export function Screen({ children, isWide }: ScreenProps) {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding. The
    // negative offset lets the keyboard cover the footer's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        LAYOUT.fill,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[LAYOUT.fill, !isWide && styles.readable]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ readable: { width: '100%', maxWidth: SIZES.readableWidth, alignSelf: 'center' } });
