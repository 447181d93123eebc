import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { ScrollBody } from '@/components/ScrollBody';
import { LAYOUT } from '@/config/layout';

interface QuestionViewProps {
  header: ReactNode;
  title: string;
  message: string;
  answers: { title: string; subtitle: string; onPress(): void }[];
}

/** A question about the file, answered with one tap. */
export function QuestionView({ header, title, message, answers }: QuestionViewProps) {
  return (
    <ScrollBody>
      {header}
      <View style={styles.question}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </View>
      <View style={LAYOUT.stack}>
        {answers.map((answer, index) => (
          <CardRow key={index} trailing={<Icon name="chevron-right" color="secondaryText" />} {...answer} />
        ))}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ question: { padding: 4, gap: 4 } });
