import { useIsFocused } from '@react-navigation/native';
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
  isHidden?: boolean;
}

export function Banner({
  message,
  icon,
  detail,
  progress,
  action,
  isHidden = false,
}: BannerProps): ReactElement {
  // Covered screens and hidden tabs stay mounted, and may hold the same banner.
  useAnnouncement(useIsFocused() && !isHidden ? message : null);

  return (
    <Surface radius={RADIUS.tile} style={[styles.banner, isHidden && styles.hidden]}>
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
  hidden: { display: 'none' },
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
