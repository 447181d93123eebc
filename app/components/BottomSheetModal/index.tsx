import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { useSheetStackEntry } from '@/components/FeedbackProvider/SheetStackContext';
import { FormScrollView } from '@/components/FormScrollView';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import { useBackHandler } from '@/hooks/useBackHandler';

interface BottomSheetModalProps {
  title: string;
  /** Replaces the title row; `title` then only labels the sheet for screen readers. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The children scroll by themselves, and the sheet takes its full height. */
  hasList?: boolean;
  children: ReactNode;
  onDismiss(): void;
}

function SheetLayer({ title, header, footer, hasList, children, onDismiss }: BottomSheetModalProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isCovered = useSheetStackEntry();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [240, 0] });
  // A list pads its own content, so that it scrolls to the edge of the screen.
  const paddingBottom = hasList && !footer ? 0 : SPACING.page + bottom;
  useBackHandler(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  useEffect(() => {
    Keyboard.dismiss();
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      collapsable={false}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      onAccessibilityEscape={onDismiss}
      style={[styles.layer, { paddingTop: top + SPACING.page, paddingLeft: left, paddingRight: right }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: progress }]}>
        <Pressable role="button" aria-label={t('common.dismiss')} onPress={onDismiss} style={LAYOUT.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          hasList && styles.listSheet,
          {
            backgroundColor: colors.sheet,
            borderColor: colors.sheetBorder,
            paddingBottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.divider }]} />
        <View style={styles.header}>
          {header ?? (
            <View style={LAYOUT.spreadRow}>
              <AppText role="heading" variant="title" numberOfLines={2} style={LAYOUT.shrink}>
                {title}
              </AppText>
              <RoundButton icon="close" label={t('common.close')} onPress={onDismiss} />
            </View>
          )}
        </View>
        {hasList ? (
          <View style={LAYOUT.fill}>{children}</View>
        ) : (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * Open for as long as it is mounted. Its content renders in a portal, so keep the state of a text input in a component
 * inside the sheet, or in react-hook-form.
 */
export function BottomSheetModal(props: BottomSheetModalProps) {
  const navigation = useContext(NavigationContext);
  const [isScreenFocused, setIsScreenFocused] = useState(true);
  // The portal is above every screen, so the sheet hides while another screen covers its own.
  useEffect(() => navigation?.addListener('blur', () => setIsScreenFocused(false)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsScreenFocused(true)), [navigation]);
  return (
    isScreenFocused && (
      <Portal>
        <SheetLayer {...props} />
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.readableWidth,
    alignSelf: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  listSheet: { height: 640 },
  handle: { width: 40, height: 4, marginTop: 10, borderRadius: RADII.pill, alignSelf: 'center' },
  header: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.card },
  content: { paddingHorizontal: SPACING.page, gap: SPACING.card },
  footer: { paddingHorizontal: SPACING.page, paddingTop: SPACING.card },
});
