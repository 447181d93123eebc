import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/FormScrollView';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';

/** The scrolling content of a screen. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView contentContainerStyle={[LAYOUT.scrollContent, { paddingBottom: SPACING.page + bottom }]}>
      {children}
    </FormScrollView>
  );
}
