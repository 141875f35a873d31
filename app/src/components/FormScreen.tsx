import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, layout } from '../theme';
import { Screen, type ScreenLayoutProps } from './Screen';
import { ScreenTitle } from './ScreenTitle';
import { useScrollOverflow } from './useScrollOverflow';

/** Space below the focused input, so that its error stays visible. */
const FOCUSED_INPUT_MARGIN = 40;

interface FormScreenProps extends Omit<ScreenLayoutProps, 'hasBottomInset'> {
  title: string;
  subtitle?: string;
  /** The form's buttons. They stay above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  footer,
  children,
  ...props
}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, measureProps } = useScrollOverflow();
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        {...measureProps}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <ScreenTitle title={title} subtitle={subtitle} />
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, isOverflowing && styles.footerLine]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { paddingHorizontal: layout.gutter, paddingBottom: 24 },
  fields: { gap: 20, paddingTop: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: layout.gutter,
    paddingVertical: 12,
    backgroundColor: colors.background,
  },
  footerLine: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
