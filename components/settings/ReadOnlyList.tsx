import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/constants/tokens';

interface ReadOnlyListProps {
  label: string;
  items: readonly ReadOnlyItem[];
}

interface ReadOnlyItem {
  title: string;
  caption: string;
  text: string | null;
}

/** Entries of selectable text. Focusable, so that a keyboard can scroll it. */
export function ReadOnlyList({ label, items }: ReadOnlyListProps): ReactElement {
  return (
    <FlatList
      role="region"
      aria-label={label}
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={CONTENT_COLUMN_STYLE}
    />
  );
}

function renderItem({ item }: { item: ReadOnlyItem }): ReactElement {
  return (
    <View accessible style={styles.item}>
      <Text variant="rowTitle">{item.title}</Text>
      <Text variant="label" color="primary">
        {item.caption}
      </Text>
      {item.text ? (
        <Text variant="secondary" selectable>
          {item.text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 12 },
});
