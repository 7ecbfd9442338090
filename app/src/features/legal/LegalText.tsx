import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../services/preferences';
import { Heading, Text } from '../../ui/Text';
import { privacy } from './privacy';
import { terms } from './terms';

const TEXTS = { terms, privacy };

export type LegalPage = keyof typeof TEXTS;
export const LEGAL_PAGES = Object.keys(TEXTS) as LegalPage[];

export function LegalText({ page }: { page: LegalPage }): ReactNode {
  const [{ language }] = usePreferences();
  return (
    <View className="gap-6">
      {Object.entries(TEXTS[page][language]).map(([heading, paragraphs], place) => (
        <View key={heading} className="gap-2">
          <Heading variant="lead" weight={600}>
            {place + 1}. {heading}
          </Heading>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable tone="fg-soft">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
