import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import type { SheetAction } from '../ui/ActionSheet';
import { Icon } from '../ui/Icon';
import { Surface } from '../ui/Surface';
import { Text } from '../ui/Text';

interface SwipeActionPanelProps {
  action: SheetAction;
  edge: 'start' | 'end';
}

/** Lies just outside one edge of a swiped row, and slides into view with it. */
export function SwipeActionPanel({ action, edge }: SwipeActionPanelProps): ReactElement {
  const color = action.isDestructive ? 'onErrorContainer' : 'onPrimaryContainer';

  return (
    <Surface
      aria-hidden
      tone={action.isDestructive ? 'errorContainer' : 'primaryContainer'}
      style={[styles.panel, styles[edge]]}
    >
      <Icon name={action.icon} color={color} />
      <Text variant="button" color={color} numberOfLines={1}>
        {action.label}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  start: { end: '100%', flexDirection: 'row-reverse' },
  end: { start: '100%', flexDirection: 'row' },
});
