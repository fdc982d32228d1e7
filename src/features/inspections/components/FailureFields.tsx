import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_LINE_NOTE_LENGTH } from '../../../shared/forms/fieldSchemas';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { TextField } from '../../../shared/ui/TextField';
import { isAnswerComplete, type Answer } from '../domain/checklist';
import { calculateDueDate } from '../domain/scores';
import { useInspectionText } from '../locales';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { AnnotationEditor } from './AnnotationEditor';
import { PhotoSlot } from './PhotoSlot';

interface Props {
  answer: Answer;
  isFlagged: boolean;
  onChange: (changes: Partial<Answer>) => void;
  onNoteFocusChange: (hasFocus: boolean) => void;
}

/** The photo and note that a failed item needs. */
export function FailureFields({
  answer,
  isFlagged,
  onChange,
  onNoteFocusChange,
}: Props) {
  const t = useInspectionText();
  const { today, formatDate } = useCompanyDates();
  const isNarrow = useIsNarrow();
  const [isAnnotating, setIsAnnotating] = useState(false);
  const { photo, annotation, note } = answer;
  const hasError = isFlagged && !isAnswerComplete(answer);
  const messageColor = hasError ? 'destructive' : 'muted-foreground';

  return (
    <>
      <View className={isNarrow ? 'gap-3' : 'flex-row gap-3'}>
        <View className="w-[100px]">
          <PhotoSlot
            addLabel={t('photo.add')}
            hasError={isFlagged}
            onChange={newPhoto =>
              onChange({ photo: newPhoto, annotation: null })
            }
          >
            {photo && (
              <Pressable
                role="button"
                aria-label={t('photo.mark')}
                onPress={() => setIsAnnotating(true)}
                className="aspect-square w-full overflow-hidden rounded-control bg-muted active:opacity-70"
              >
                <AnnotatedPhoto
                  variant="thumbnail"
                  photo={photo}
                  annotation={annotation}
                />
                <View className="absolute bottom-1 left-1 flex-row items-center gap-1 rounded-full bg-scrim/70 px-2 py-1">
                  <Icon icon={Pencil} size={12} color="primary-foreground" />
                  <Text variant="caption" color="primary-foreground">
                    {t('photo.markShort')}
                  </Text>
                </View>
              </Pressable>
            )}
          </PhotoSlot>
        </View>
        <TextField
          label={t('form.note')}
          isLabelHidden
          placeholder={t('form.notePlaceholder')}
          multiline
          maxLength={MAX_LINE_NOTE_LENGTH}
          value={note}
          onChangeText={text => onChange({ note: text })}
          onFocus={() => onNoteFocusChange(true)}
          onBlur={() => onNoteFocusChange(false)}
          className={isNarrow ? undefined : 'flex-1'}
        />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={TriangleAlert} size={14} color={messageColor} />
        <Text
          role={hasError ? 'alert' : undefined}
          variant="metadata"
          color={messageColor}
          className="flex-1"
        >
          {hasError
            ? t('form.evidenceRequired')
            : t('form.createsDefect', {
                date: formatDate(calculateDueDate(today)),
              })}
        </Text>
      </View>
      {photo && isAnnotating && (
        <AnnotationEditor
          photo={photo}
          annotation={annotation}
          onChange={nextAnnotation => onChange({ annotation: nextAnnotation })}
          onClose={() => setIsAnnotating(false)}
        />
      )}
    </>
  );
}
