import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import type { FileUploads, Upload } from '../hooks/useFileUploads';
import { useDesignText } from '../locales';

export function UploadRow({
  upload,
  uploads,
}: {
  upload: Upload;
  uploads: FileUploads;
}) {
  const t = useDesignText();
  const { name } = upload.file;
  if (!upload.errorMessage) {
    return (
      <ListRow
        title={name}
        subtitle={t('form.uploading', {
          percent: Math.round(upload.fraction * 100),
        })}
        leading={<IconTile icon={CloudUpload} />}
      />
    );
  }
  return (
    <View>
      <ListRow
        title={name}
        action={
          <>
            <IconButton
              icon={RotateCw}
              label={t('form.retryFile', { name })}
              onPress={() => uploads.retryUpload(upload)}
            />
            <IconButton
              icon={X}
              color="muted-foreground"
              label={t('form.removeFile', { name })}
              onPress={() => uploads.removeUpload(upload.id)}
            />
          </>
        }
      />
      <View className="px-4 pb-3">
        <Notice
          tone="destructive"
          icon={CloudAlert}
          message={upload.errorMessage}
        />
      </View>
    </View>
  );
}
