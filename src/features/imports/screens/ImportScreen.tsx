import type { ScreenProps } from '../../../shared/navigation/types';
import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { PreviewStep } from '../components/PreviewStep';
import type { TargetName } from '../domain/targets';
import { useImportReview } from '../hooks/useImportReview';
import {
  useSpreadsheetUpload,
  type UploadedSpreadsheet,
} from '../hooks/useSpreadsheetUpload';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>) {
  const { spreadsheet, failure, chooseFile } = useSpreadsheetUpload(params);
  return spreadsheet ? (
    <SpreadsheetReview
      key={spreadsheet.proposal.id}
      target={params.target}
      spreadsheet={spreadsheet}
      onChangeFile={chooseFile}
    />
  ) : (
    <FileStep
      target={params.target}
      failure={failure}
      onChooseFile={chooseFile}
    />
  );
}

interface ReviewProps {
  target: TargetName;
  spreadsheet: UploadedSpreadsheet;
  onChangeFile: () => unknown;
}

function SpreadsheetReview({ target, spreadsheet, onChangeFile }: ReviewProps) {
  const review = useImportReview(target, spreadsheet.proposal);
  return review.previewStep ? (
    <PreviewStep target={target} {...review.previewStep} />
  ) : (
    <ColumnsStep
      target={target}
      spreadsheet={spreadsheet}
      review={review}
      onChangeFile={onChangeFile}
    />
  );
}
