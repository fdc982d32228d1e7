import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/Button';
import { ButtonRow } from '../../../shared/ui/ButtonRow';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { IconButton } from '../../../shared/ui/IconButton';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { countRemainingFiles, type DesignFile } from '../domain/design';
import { useFileDescription } from '../hooks/useFileDescription';
import type { FileUploads } from '../hooks/useFileUploads';
import { useDesignText } from '../locales';
import { FileImage } from './FileImage';
import { UploadRow } from './UploadRow';

interface Props {
  files: readonly DesignFile[];
  uploads: FileUploads;
  error: string | undefined;
  onRemove: (key: string) => void;
}

export function DesignFilesField({ files, uploads, error, onRemove }: Props) {
  const t = useDesignText();
  const describeFile = useFileDescription();
  const remainingCount = countRemainingFiles(files);
  return (
    <FieldFrame
      label={t('fields.files')}
      hint={t('form.filesHint')}
      error={error}
    >
      <View className="gap-3">
        {files.length + uploads.uploads.length > 0 && (
          <RowGroup>
            {files.map(file => (
              <ListRow
                key={file.key}
                title={file.fileName}
                subtitle={describeFile(file)}
                leading={<FileImage file={file} size="row" />}
                action={
                  <IconButton
                    icon={X}
                    color="muted-foreground"
                    label={t('form.removeFile', { name: file.fileName })}
                    onPress={() => onRemove(file.key)}
                  />
                }
              />
            ))}
            {uploads.uploads.map(upload => (
              <UploadRow key={upload.id} upload={upload} uploads={uploads} />
            ))}
          </RowGroup>
        )}
        {remainingCount > 0 && (
          <ButtonRow>
            <Button
              label={t('form.addFiles')}
              icon={FilePlus}
              variant="secondary"
              onPress={uploads.addDocuments}
            />
            <Button
              label={t('form.addPictures')}
              icon={Images}
              variant="secondary"
              onPress={() => uploads.addPictures(remainingCount)}
            />
          </ButtonRow>
        )}
      </View>
    </FieldFrame>
  );
}
