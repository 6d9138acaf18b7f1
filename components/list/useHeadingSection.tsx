import { SectionHeader } from '@/components/ui/SectionHeader';
import { TYPOGRAPHY } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import type { ListSection } from './listSection';

const HEADING_PADDING = 20;

/** Returns a factory of one-row sections that title the section after them. */
export function useHeadingSection(): (title: string) => ListSection<string> {
  const { fontScale } = useTheme();
  const rowHeight = Math.ceil(TYPOGRAPHY.button.lineHeight * fontScale) + HEADING_PADDING;

  return (title) => ({
    key: title,
    itemKeys: ['heading'],
    rowHeight,
    renderItem: () => <SectionHeader title={title} height={rowHeight} />,
    getScrollLabel: () => title,
  });
}
