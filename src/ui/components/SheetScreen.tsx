import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { useLayout } from '../hooks/useLayout';
import { closeScreen } from '../navigation';
import { SheetTitleBar } from './SheetTitleBar';

interface SheetScreenProps {
  title: string;
  trailing?: ReactNode;
  /** A `ScrollBody` or a list, which fills the rest of the sheet. */
  children: ReactNode;
}

/** The frame of a route in the `(sheets)` group. */
export function SheetScreen({ title, trailing, children }: SheetScreenProps): ReactElement {
  const backgroundColor = useColors().background;
  const { isCramped } = useLayout();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { backgroundColor, paddingTop }]}>
      <SheetTitleBar
        title={title}
        variant={isCramped ? 'title' : 'headline'}
        trailing={trailing}
        onClose={closeScreen}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
