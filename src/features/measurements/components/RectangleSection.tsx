import type Big from 'big.js';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { roundToHundredths } from '../../../shared/domain/decimals';
import { useCommonText } from '../../../shared/locales';
import { Icon } from '../../../shared/ui/Icon';
import { Notice } from '../../../shared/ui/Notice';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { formatDimensions } from '../domain/lengths';
import {
  RectangleSheet,
  type Rectangle,
  type RectangleForm,
} from './RectangleSheet';

interface Props<Kind extends string> {
  title: string;
  addLabel: string;
  emptyText: string;
  error: string | undefined;
  form: RectangleForm<Kind>;
  maxCount: number;
  rectangles: readonly Rectangle<Kind>[];
  /** Returns the signed area that a rectangle adds to the room's figure. */
  getAreaChange: (rectangle: Rectangle<Kind>) => Big;
  /** Undefined for a read-only room. */
  onChange: ((rectangles: Rectangle<Kind>[]) => void) | undefined;
}

/** The list of a room's openings or floor adjustments, each edited in a sheet. */
export function RectangleSection<Kind extends string>({
  form,
  rectangles,
  onChange,
  ...props
}: Props<Kind>) {
  const tCommon = useCommonText();
  /** `rectangles.length` while a new one is entered. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const addAction = {
    label: tCommon('add'),
    accessibilityLabel: props.addLabel,
    icon: Plus,
    onPress: () => setEditedIndex(rectangles.length),
  };

  function replaceRectangle(index: number, ...replacement: Rectangle<Kind>[]) {
    onChange?.([
      ...rectangles.slice(0, index),
      ...replacement,
      ...rectangles.slice(index + 1),
    ]);
    setEditedIndex(null);
  }

  function renderRow(rectangle: Rectangle<Kind>, index: number) {
    const { icon, label } =
      form.kinds.find(({ value }) => value === rectangle.kind) ?? form.kinds[0];
    const areaChange = props.getAreaChange(rectangle);
    return (
      <PressableArea
        key={index}
        onPress={onChange && (() => setEditedIndex(index))}
        className="min-h-11 flex-row items-center gap-2 px-4 py-2"
      >
        <Icon icon={icon} color="muted-foreground" />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="semibold">{label}</Text>
          <Text variant="metadata" color="muted-foreground">
            {formatDimensions(rectangle.firstSideM, rectangle.secondSideM)}
          </Text>
        </View>
        <Text variant="metadata" color="muted-foreground">
          {`${areaChange.lt(0) ? '−' : '+'}${roundToHundredths(
            areaChange.abs(),
          )} m²`}
        </Text>
      </PressableArea>
    );
  }

  if (!onChange && rectangles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title={props.title}
        action={
          onChange && rectangles.length < props.maxCount ? addAction : undefined
        }
      />
      {rectangles.length > 0 ? (
        <RowGroup>{rectangles.map(renderRow)}</RowGroup>
      ) : (
        <Text variant="metadata" color="muted-foreground">
          {props.emptyText}
        </Text>
      )}
      {props.error !== undefined && (
        <Notice tone="destructive" message={props.error} />
      )}
      {editedIndex !== null && (
        <RectangleSheet
          {...form}
          rectangle={rectangles[editedIndex]}
          onSave={rectangle => replaceRectangle(editedIndex, rectangle)}
          onDelete={() => replaceRectangle(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
