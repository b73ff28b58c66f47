import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Backdrop } from './Backdrop';
import { FormScrollView } from './FormScrollView';
import { KeyboardInsetView } from './KeyboardInsetView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & {
  /** Stays fixed between the title and the body. */
  header?: ReactNode;
  /** Stays fixed below the body and above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  isPadded?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  scrollRef,
  refreshControl,
  contentStyle,
  testID,
  children,
  leading,
  onLeadingPress,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Both contexts are undefined for a screen that is rendered outside a navigator.
  const navigation = useContext(NavigationContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;

  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const hasBackButton = !!onLeadingPress || (!isTabScreen && headerProps.title !== undefined && !!navigation);
  const bodyStyle = [CONTENT_COLUMN, isPadded && styles.paddedBody, contentStyle];

  return (
    <View testID={testID} style={styles.screen}>
      <Backdrop />
      <KeyboardInsetView bottomInset={bottomInset} style={styles.fill}>
        <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
          <ScreenHeader
            {...headerProps}
            leading={leading ?? (hasBackButton ? 'back' : 'none')}
            onLeadingPress={onLeadingPress ?? navigation?.goBack}
          />
          {!!header && <View style={styles.fixedSection}>{header}</View>}
          {isScrollable ? (
            <FormScrollView
              ref={scrollRef}
              refreshControl={refreshControl}

              contentContainerStyle={[styles.scrollContent, bodyStyle]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, bodyStyle]}>{children}</View>
          )}
          {!!footer && <View style={[styles.fixedSection, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardInsetView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl },
  paddedBody: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  fixedSection: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  footer: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
}));
