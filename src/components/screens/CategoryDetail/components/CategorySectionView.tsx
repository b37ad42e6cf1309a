import { memo, type ReactElement } from 'react';
import type { CategorySection } from '../../../../categories/CategoryDefinition';
import { sanitizeRowText } from '../../../../categories/formatValue';
import { CategoryRowsCard } from '../../../common/CategoryRowsCard';
import { Section } from '../../../common/Section';

export const CategorySectionView = memo(function CategorySectionView({
  section,
}: {
  section: CategorySection;
}): ReactElement | null {
  if (section.rows.length === 0) return null;
  return (
    <Section
      label={sanitizeRowText(section.title)}
      isLive={section.isLive}
      testID="category-section"
    >
      <CategoryRowsCard rows={section.rows} />
    </Section>
  );
});
