import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import {
  SORT_DIRECTIONS,
  SORT_FIELDS,
  type SortField,
  type SortOrder,
  type SortSettingKey,
} from '@/constants/sortOrders';
import { SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSetting } from '@/hooks/useStores';

interface SortSheetProps {
  settingKey: SortSettingKey;
  onClose: () => void;
}

type AnySortField = SortField<SortSettingKey>;

/** Fields that are chosen to see the newest or the largest first. */
const DESCENDING_FIELDS: readonly AnySortField[] = ['dateAdded', 'year', 'trackCount'];

export function SortSheet({ settingKey, onClose }: SortSheetProps): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const [sortOrder] = useSetting(settingKey);
  const fields: readonly AnySortField[] = SORT_FIELDS[settingKey];

  function setSortOrder(nextOrder: SortOrder<SortSettingKey>): void {
    settingsStore.setState({ [settingKey]: nextOrder });
  }

  function selectField(field: AnySortField): void {
    const direction = DESCENDING_FIELDS.includes(field) ? 'descending' : 'ascending';
    if (field !== sortOrder.field) setSortOrder({ field, direction });
  }

  return (
    <ChoiceSheet
      title={t('sort.title')}
      choices={fields.map((field) => ({ value: field, title: t(`sort.fields.${field}`) }))}
      selectedValue={sortOrder.field}
      onSelect={selectField}
      onClose={onClose}
      footer={
        <View role="radiogroup" aria-label={t('sort.order')} style={styles.directions}>
          {SORT_DIRECTIONS.map((direction) => (
            <Chip
              key={direction}
              label={t(`sort.${direction}`)}
              isSelected={direction === sortOrder.direction}
              onPress={() => {
                onClose();
                setSortOrder({ field: sortOrder.field, direction });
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
