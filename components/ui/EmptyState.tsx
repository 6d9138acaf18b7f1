import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Text } from './Text';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Fills its parent, and scrolls when large text makes it taller. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  refreshControl,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Surface tone="primaryContainer" radius={RADIUS.sheet} style={styles.iconTile}>
        <Icon name={icon} size={40} color="onPrimaryContainer" />
      </Surface>
      <Text
        accessibilityLiveRegion="polite"
        role="heading"
        aria-level={2}
        variant="detailTitle"
        isCentered
        style={styles.text}
      >
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" isCentered style={styles.text}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconTile: { padding: SPACING.lg, marginBottom: SPACING.md },
  text: { width: '100%', maxWidth: 400 },
  actions: { maxWidth: '100%', alignItems: 'center', marginTop: SPACING.sm },
});
