import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

/** An opaque screen that must hide the whole app, such as the lock screen, or null. */
export const CoverContext = createContext<ReactElement | null>(null);

/**
 * Draws the current cover over `children`, which stay mounted. The root and each modal have their
 * own, because a native modal is above every view of the root, and iOS presents one at a time.
 */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const cover = use(CoverContext);
  return (
    <>
      {/* A flattened view would move its native children whenever `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={cover !== null} style={styles.content}>
        {children}
      </View>
      {cover && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {cover}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
