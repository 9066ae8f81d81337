import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { borderWidths, colors, MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** iOS has no trait for "tablist" or "tab". */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function JobTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={styles.bar}>
      {state.routes.map((route, index) => {
        const title = descriptors[route.key]?.options.title ?? route.name;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textOnDark'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surfaceDark },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    borderBottomWidth: borderWidths.accent,
    borderColor: colors.surfaceDark,
  },
  selectedTab: { borderColor: colors.primary },
});
