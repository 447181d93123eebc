import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';

/** The scrolling content of a screen. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LAYOUT.scrollContent, { paddingBottom: SPACING.page + bottom }]}
    >
      {children}
    </ScrollView>
  );
}
