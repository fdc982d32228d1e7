import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { Button } from '../../../shared/ui/Button';
import { Figure } from '../../../shared/ui/Figure';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import type { Answer, InspectionDraft } from '../domain/checklist';
import { formatScore } from '../domain/scores';
import { useChecklist } from '../hooks/useChecklist';
import { useInspectionText } from '../locales';
import { AnswerCard } from './AnswerCard';
import { SubmissionSheet } from './SubmissionSheet';

interface Props {
  draftKey: string;
  initialDraft: InspectionDraft;
}

export function Checklist({ draftKey, initialDraft }: Props) {
  const t = useInspectionText();
  const checklist = useChecklist(draftKey, initialDraft);
  const submissionSheet = useDisclosure();
  const listRef = useRef<FlashListRef<Answer>>(null);
  const focusedIndexRef = useRef<number | null>(null);
  const { draft, completeCount } = checklist;
  const itemCount = draft.answers.length;
  const isComplete = completeCount === itemCount;
  const progress = t('form.progress', { completeCount, itemCount });

  const trackNoteFocus = useCallback((index: number | null) => {
    focusedIndexRef.current = index;
  }, []);

  /** Keeps the focused note above the keyboard, which shrinks the list. */
  function scrollToFocusedNote() {
    const index = focusedIndexRef.current;
    if (index !== null) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 1 });
    }
  }

  function scrollToIncompleteItem() {
    const index = checklist.flagFirstIncompleteItem();
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <Screen
      body="list"
      header={
        <>
          <StackHeader
            title={draft.templateName}
            subtitle={checklist.projectName}
            trailing={
              <Text variant="metadata" color="muted-foreground" isTabular>
                {progress}
              </Text>
            }
          />
          <View className="px-5 pb-3">
            <ProgressBar
              label={progress}
              percent={(100 * completeCount) / itemCount}
            />
          </View>
        </>
      }
      footer={
        <FooterBar
          leading={
            <Figure
              label={t(isComplete ? 'score' : 'form.scoreSoFar')}
              labelPosition="above"
              value={formatScore(checklist.score)}
            />
          }
        >
          <Button
            label={t(isComplete ? 'form.finish' : 'form.nextUnanswered')}
            onPress={isComplete ? submissionSheet.open : scrollToIncompleteItem}
          />
        </FooterBar>
      }
    >
      <View className="flex-1" onLayout={scrollToFocusedNote}>
        <FlashList
          ref={listRef}
          data={draft.answers}
          keyExtractor={answer => answer.itemId}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <View className="px-5 pb-3">
              <AnswerCard
                answer={item}
                index={index}
                isFlagged={item.itemId === checklist.flaggedItemId}
                onChange={checklist.updateAnswer}
                onNoteFocus={trackNoteFocus}
              />
            </View>
          )}
          ListFooterComponent={
            <View className="items-center px-5 pb-4">
              <Text
                variant="metadata"
                color="muted-foreground"
                className="text-center"
              >
                {t('form.savedOnPhone')}
              </Text>
              <Button
                variant="text"
                label={t('form.discard')}
                onPress={checklist.discardAnswers}
              />
            </View>
          }
        />
      </View>
      <SubmissionSheet
        {...submissionSheet.props}
        draft={draft}
        onSignatureChange={checklist.setSignature}
        onSubmit={checklist.submitInspection}
      />
    </Screen>
  );
}
