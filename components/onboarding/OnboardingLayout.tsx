import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { OnboardingIllustration } from './OnboardingIllustration';

const TOPIC_ICONS = {
  directories: 'folder',
  permission: 'audio-file',
  fileSharing: 'devices',
  import: 'file-download',
  privacy: 'lock',
} as const satisfies Record<string, IconName>;

const TEXT_AND_BUTTONS_HEIGHT = 610;

interface OnboardingLayoutProps {
  topics: readonly (keyof typeof TOPIC_ICONS)[];
  /** The buttons, which stay in view. */
  children: ReactNode;
}

export function OnboardingLayout({ topics, children }: OnboardingLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();

  return (
    <ScreenFrame>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        <OnboardingIllustration maxHeight={height - TEXT_AND_BUTTONS_HEIGHT * fontScale} />
        <Text
          role="heading"
          variant={isNarrow ? 'headline' : 'screenTitle'}
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {t('onboarding.title')}
        </Text>
        {topics.map((topic) => (
          <ListRow
            key={topic}
            isMultiline
            height={SIZES.row}
            leading={<IconTile icon={TOPIC_ICONS[topic]} shape="circle" />}
            title={t(`onboarding.${topic}.title`)}
            subtitle={t(`onboarding.${topic}.message`)}
          />
        ))}
      </ScrollView>
      <View style={[styles.column, styles.buttons]}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.md, marginHorizontal: SPACING.md },
  buttons: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
