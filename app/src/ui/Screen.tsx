import { clsx } from 'clsx';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageScroller } from './PageScroller';
import { useStripsHeight } from './StripAbove';
import { usePullToRefresh } from './usePullToRefresh';

/** True inside the tabs, whose bar already clears the home indicator. */
export const AboveDock = createContext(false);

const FullWidth = createContext(false);

/** The gutters, and the centred column of a wide window. */
export function Column({ className, children }: { className?: string; children?: ReactNode }): ReactNode {
  return (
    <View className={clsx('w-full self-center px-4 wide:px-6', !use(FullWidth) && 'max-w-page', className)}>
      {children}
    </View>
  );
}

interface ScreenProps {
  /** Pinned above the content: a `TopBar`, and any tabs, search box or notice. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content, such as a `List`, scrolls by itself. */
  scroll?: boolean;
  /** Uses the whole of a wide window, as a table does. */
  fullWidth?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** For the content, in place of the usual 20 between sections. */
  className?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  fullWidth = false,
  onRefresh,
  className,
  children,
}: ScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const stripsHeight = useStripsHeight();
  return (
    <FullWidth value={fullWidth}>
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingBottom: use(AboveDock) ? 0 : bottom }}
      >
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={stripsHeight} style={{ flex: 1 }}>
          {!!header && <Column>{header}</Column>}
          {scroll ? (
            <PageScroller refreshControl={refreshControl}>
              <Column className={clsx('grow pb-6', className ?? 'gap-5')}>{children}</Column>
            </PageScroller>
          ) : (
            <Column className={clsx('flex-1', className)}>{children}</Column>
          )}
          {!!footer && (
            <View className="border-t-hairline border-rule">
              <Column className="gap-2 py-3">{footer}</Column>
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
    </FullWidth>
  );
}
