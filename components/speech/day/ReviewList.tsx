import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { getText } from '@/i18n/getText';
import type { SpokenItem } from '@/lib/domain/speech/spokenItem';
import { ItemRow } from './ItemRow';

const SECTIONS = ['training', 'nutrition', 'weight', 'bookings'] as const;
const SECTION_BY_TYPE: Record<SpokenItem['type'], (typeof SECTIONS)[number]> = {
  session: 'training',
  food_entry: 'nutrition',
  water_entry: 'nutrition',
  weigh_in: 'weight',
  personal_booking: 'bookings',
  booking: 'bookings',
};

interface ReviewListProps {
  items: SpokenItem[];
  onEdit: (item: SpokenItem) => void;
  onChange: (items: SpokenItem[]) => void;
}

export function ReviewList({ items, onEdit, onChange }: ReviewListProps): ReactElement[] {
  return SECTIONS.flatMap((section) => {
    const sectionItems = items.filter(({ type }) => SECTION_BY_TYPE[type] === section);
    if (sectionItems.length === 0) return [];
    return (
      <ListCard key={section} label={getText(`speech.review.sections.${section}`)}>
        {sectionItems.map((item) => (
          <ItemRow
            key={item.record.id}
            item={item}
            onPress={() => onEdit(item)}
            onRemove={() => onChange(items.filter((other) => other !== item))}
          />
        ))}
      </ListCard>
    );
  });
}
