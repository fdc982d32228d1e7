import { Overlay } from './overlay/Overlay';
import { SheetPanel, type SheetPanelProps } from './overlay/SheetPanel';

interface Props extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * A bottom sheet, whose children are mounted only while it shows. A sheet among
 * its children opens on top of it; any other sheet replaces it until that one closes.
 */
export function Sheet({ isOpen, ...panelProps }: Props) {
  return (
    <Overlay
      isOpen={isOpen}
      onClose={panelProps.onClose}
      label={panelProps.title}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
