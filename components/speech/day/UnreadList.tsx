import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { getText } from '@/i18n/getText';
import { ReviewRow } from './ReviewRow';

interface UnreadListProps {
  phrases: string[];
  onChange: (phrases: string[]) => void;
  onReword: (phrase: string) => void;
}

export function UnreadList({ phrases, onChange, onReword }: UnreadListProps): ReactElement | null {
  if (phrases.length === 0) return null;
  const removePhrase = (phrase: string): void =>
    onChange(phrases.filter((other) => other !== phrase));
  return (
    <ListCard label={getText('speech.unread.label')}>
      {phrases.map((phrase) => (
        <ReviewRow
          key={phrase}
          icon={CircleQuestionMark}
          color="warning"
          title={getText('speech.unread.quote', { phrase })}
          subtitle={getText('speech.unread.hint')}
          onRemove={() => removePhrase(phrase)}
          onPress={() => {
            removePhrase(phrase);
            onReword(phrase);
          }}
        />
      ))}
    </ListCard>
  );
}
