import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/shared/i18n';
import { Button } from '@/shared/ui';

interface CollapsedListProps {
  collapsedCount: number;
  children: ReactElement[];
}

/** Renders the first `collapsedCount` children, and a button that reveals the rest. */
export function CollapsedList({ collapsedCount, children }: CollapsedListProps) {
  const { t } = useTranslation('loadDetail');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChildren = isExpanded ? children : children.slice(0, collapsedCount);
  const hiddenCount = children.length - visibleChildren.length;
  return (
    <>
      {visibleChildren}
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          size="small"
          label={t('showMore', { total: String(hiddenCount) })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
