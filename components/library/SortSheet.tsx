import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import {
  SORT_DIRECTIONS,
  SORT_FIELDS,
  type SortField,
  type SortOrder,
  type SortOrders,
  type SortSettingKey,
} from '@/constants/sortOrders';
import { SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';

export interface SortSheetProps<Key extends SortSettingKey> {
  settingKey: Key;
  /** Called when an option is touched, so that a long list can be read before the tap ends. */
  prefetchOrder?: (sortOrder: SortOrder<Key>) => Promise<void>;
  onClose: () => void;
}

/** Fields that are chosen to see the newest or the largest first. */
const DESCENDING_FIELDS: readonly SortField<SortSettingKey>[] = ['dateAdded', 'year', 'trackCount'];

export function SortSheet<Key extends SortSettingKey>({
  settingKey,
  prefetchOrder,
  onClose,
}: SortSheetProps<Key>): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const sortOrder: SortOrder<Key> = useStore(
    settingsStore,
    (orders: SortOrders) => orders[settingKey],
  );
  const fields: readonly SortField<Key>[] = SORT_FIELDS[settingKey];

  /** Waits for the rows, so that the list renders once, in the new order. */
  async function setSortOrder(nextOrder: SortOrder<Key>): Promise<void> {
    await prefetchOrder?.(nextOrder);
    settingsStore.setState({ [settingKey]: nextOrder });
  }

  function getFieldOrder(field: SortField<Key>): SortOrder<Key> {
    if (field === sortOrder.field) return sortOrder;
    return { field, direction: DESCENDING_FIELDS.includes(field) ? 'descending' : 'ascending' };
  }

  return (
    <ChoiceSheet
      title={t('sort.title')}
      choices={fields.map((field) => ({
        value: field,
        title: t(`sort.fields.${field as SortField<SortSettingKey>}`),
        onPressIn: () => prefetchOrder?.(getFieldOrder(field)),
      }))}
      selectedValue={sortOrder.field}
      onSelect={(field) => setSortOrder(getFieldOrder(field))}
      onClose={onClose}
      footer={
        <View role="radiogroup" aria-label={t('sort.order')} style={styles.directions}>
          {SORT_DIRECTIONS.map((direction) => (
            <Chip
              key={direction}
              label={t(`sort.${direction}`)}
              isSelected={direction === sortOrder.direction}
              onPressIn={() => prefetchOrder?.({ ...sortOrder, direction })}
              onPress={() => {
                onClose();
                void setSortOrder({ ...sortOrder, direction });
              }}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  directions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
