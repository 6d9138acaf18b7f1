import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListRowProps } from './ListRow';
import { MenuRow } from './MenuRow';
import { Sheet, type SheetProps } from './Sheet';

interface Choice<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'detail' | 'onPressIn'> {
  value: Value;
}

interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'title' | 'footer' | 'onClose'> {
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceSheet<Value extends string>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {choices.map(({ value, ...rowProps }) => (
          <MenuRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            icon={value === selectedValue ? 'radio-button-checked' : 'radio-button-unchecked'}
            iconColor={value === selectedValue ? 'primary' : undefined}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
