import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZES, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getParentPath, isWithinDirectory } from '@/core/library/paths';
import { useDirectoryLabels } from '@/hooks/useDirectoryLabels';
import { useDirectoryListing } from '@/hooks/useDirectoryListing';

interface BreadcrumbsProps {
  directoryPath: string;
}

/** Lists the directories from topLevelPath down to the parent of directoryPath. */
function listAncestorPaths(directoryPath: string, topLevelPath: string): string[] {
  if (isWithinDirectory(topLevelPath, directoryPath)) return [];
  const parentPath = getParentPath(directoryPath);
  return [...listAncestorPaths(parentPath, topLevelPath), parentPath];
}

export function Breadcrumbs({ directoryPath }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const { openDirectory } = useAppNavigation();
  const { getDirectoryName } = useDirectoryLabels();
  const topLevelPath = useDirectoryListing(null)?.directoryPath ?? directoryPath;
  const scrollViewRef = useRef<ScrollView>(null);

  // scrollToEnd scrolls to the right in either layout direction.
  const scrollToLastName = (contentWidth: number): void =>
    scrollViewRef.current?.scrollTo({
      x: isRightToLeft ? -contentWidth : contentWidth,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="navigation"
      aria-label={t('folders.breadcrumbs')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToLastName}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {listAncestorPaths(directoryPath, topLevelPath).map((path) => (
        <Fragment key={path}>
          <PressableSurface
            radius={RADIUS.artwork}
            verticalInset={SPACING.sm}
            onPress={() => openDirectory(path === topLevelPath ? null : path)}
            style={styles.link}
          >
            <Text variant="secondary" numberOfLines={1}>
              {getDirectoryName(path)}
            </Text>
          </PressableSurface>
          <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
        </Fragment>
      ))}
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {getDirectoryName(directoryPath)}
      </Text>
    </ScrollView>
  );
}

const NAME_STYLE = { maxWidth: 200, paddingHorizontal: 6 };

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, height: SIZES.touchTarget, marginTop: -SPACING.sm },
  content: { alignItems: 'center', paddingHorizontal: SPACING.md - NAME_STYLE.paddingHorizontal },
  link: {
    ...NAME_STYLE,
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: NAME_STYLE,
});
