import type { ReactElement } from 'react';
import type { SpokenItem } from '@/lib/domain/speech/spokenItem';
import type { EditorProps } from './EditorSheet';
import { FoodEditor, WaterEditor, WeighInEditor } from './measurementEditors';
import { BookingEditor, PersonalBookingEditor, SessionEditor } from './trainingEditors';

export function ItemEditor({ item, ...callbacks }: EditorProps<SpokenItem['type']>): ReactElement {
  switch (item.type) {
    case 'session':
      return <SessionEditor item={item} {...callbacks} />;
    case 'food_entry':
      return <FoodEditor item={item} {...callbacks} />;
    case 'water_entry':
      return <WaterEditor item={item} {...callbacks} />;
    case 'weigh_in':
      return <WeighInEditor item={item} {...callbacks} />;
    case 'personal_booking':
      return <PersonalBookingEditor item={item} {...callbacks} />;
    case 'booking':
      return <BookingEditor item={item} {...callbacks} />;
  }
}
