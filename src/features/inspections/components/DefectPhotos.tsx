import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import type { PhotoNoteForm } from '../../../shared/repairs/usePhotoNoteForm';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import type { Defect } from '../domain/inspections';
import { useInspectionText } from '../locales';
import { PhotoSlot } from './PhotoSlot';
import { ViewablePhoto } from './ViewablePhoto';

type FixField = PhotoNoteForm['photoFieldProps'];

interface Props {
  defect: Defect;
  /** Given when the user can add the photo of a fix. */
  fixField?: FixField;
}

/** The defect as it was found, beside its fix. */
export function DefectPhotos({ defect, fixField }: Props) {
  const t = useInspectionText();
  const { formatDate } = useCompanyDates();
  const fixedAt = defect.events
    .filter(({ kind }) => kind === 'fixed')
    .pop()?.at;
  const foundCaption = joinDetails(
    t('defect.events.found'),
    formatDate(defect.createdAt),
  );
  const fixCaption = joinDetails(
    t('defect.states.fixed'),
    fixedAt && formatDate(fixedAt),
  );

  function renderFix() {
    if (fixField) {
      return <FixPhotoField {...fixField} />;
    }
    return defect.fixPhoto ? (
      <PhotoColumn caption={fixCaption}>
        <ViewablePhoto label={fixCaption} photo={defect.fixPhoto} />
      </PhotoColumn>
    ) : (
      <PhotoColumn caption={t('defect.noFix')}>
        <View className="aspect-square w-full items-center justify-center rounded-control bg-muted">
          <Icon icon={Wrench} size={24} color="muted-foreground" />
        </View>
      </PhotoColumn>
    );
  }

  return (
    <View className="flex-row gap-3">
      <PhotoColumn caption={foundCaption}>
        <ViewablePhoto
          label={foundCaption}
          photo={defect.photo}
          annotation={defect.annotation}
        />
      </PhotoColumn>
      {renderFix()}
    </View>
  );
}

function FixPhotoField({ photos: [photo], error, onChange }: FixField) {
  const t = useInspectionText();
  const caption = t(photo ? 'defect.unsentFix' : 'defect.noFix');
  return (
    <PhotoColumn
      caption={error ? t('defect.fixPhotoRequired') : caption}
      hasError={Boolean(error)}
    >
      <PhotoSlot
        addLabel={t('defect.addFixPhoto')}
        hasError={Boolean(error)}
        onChange={newPhoto => onChange(newPhoto ? [newPhoto] : [])}
      >
        {photo && <ViewablePhoto label={caption} photo={photo} />}
      </PhotoSlot>
    </PhotoColumn>
  );
}

interface ColumnProps {
  caption: string;
  hasError?: boolean;
  children: ReactNode;
}

function PhotoColumn({ caption, hasError, children }: ColumnProps) {
  return (
    <View className="flex-1 gap-1.5">
      {children}
      <Text
        role={hasError ? 'alert' : undefined}
        variant="metadata"
        color={hasError ? 'destructive' : 'muted-foreground'}
      >
        {caption}
      </Text>
    </View>
  );
}
