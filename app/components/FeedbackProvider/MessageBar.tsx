import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADII, SIZES, SPACING } from '@/config/theme';
import type { MessageAction } from '@/context/FeedbackContext';

export interface Message {
  text: string;
  durationMs: number;
  action?: MessageAction;
  /** The thrown value that `text` describes. */
  error?: unknown;
}

/** Stays mounted without a message, because KeyboardAvoidingView misses a keyboard that opened before it mounted. */
export function MessageBar({ message, onDismiss }: { message: Message | null; onDismiss(): void }) {
  useEffect(() => {
    // The snackbar is a live region, which only Android announces.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={styles.areaAboveKeyboard}>
        {message && (
          <Snackbar
            key={message.text}
            visible
            duration={message.durationMs}
            action={message.action}
            onDismiss={onDismiss}
            wrapperStyle={styles.snackbarWrapper}
            style={styles.snackbar}
          >
            {message.text}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  areaAboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  // Clears the tab bar and the action footer.
  snackbarWrapper: { bottom: 76, maxWidth: SIZES.readableWidth, alignSelf: 'center' },
  snackbar: { marginHorizontal: SPACING.page, borderRadius: RADII.button },
});
