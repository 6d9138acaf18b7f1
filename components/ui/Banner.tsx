import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ProgressLine } from './ProgressLine';
import { Surface } from './Surface';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  /** A counter at the end. Its changes are not announced. */
  detail?: string;
  /** From 0 to 1. */
  progress?: number;
  action?: ButtonProps;
}

export function Banner({ message, icon, detail, progress, action }: BannerProps): ReactElement {
  useAnnouncement(message);

  return (
    <Surface radius={RADIUS.tile} style={styles.banner}>
      <View style={[styles.content, action && styles.withAction]}>
        {icon && <Icon name={icon} size={SIZES.smallIcon} color="primary" />}
        <View aria-live="polite" style={styles.message}>
          <Text variant="secondary">{message}</Text>
        </View>
        {detail ? (
          <Text variant="secondary" isTabular>
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {progress !== undefined && <ProgressLine progress={progress} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 14,
    paddingEnd: 14,
  },
  withAction: { paddingEnd: 0 },
  message: { flex: 1, paddingVertical: 12 },
  action: { maxWidth: '50%' },
});
