import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { LAYOUT } from '@/config/layout';
import { SheetStackContext } from './SheetStackContext';

/**
 * Renders the sheets above `children`, and hides `children` from screen readers meanwhile. `accessibilityViewIsModal`
 * cannot do so: Android ignores it, and on iOS it hides only siblings, of which a portal has none.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const sheetStack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        {/* Without collapsable={false}, a change of aria-hidden would reparent the native views of every screen. */}
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={LAYOUT.fill}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}
