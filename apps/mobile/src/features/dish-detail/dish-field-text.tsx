import type { ReactElement } from 'react';
import type { TextProps } from '../../ui';
import type { CachedDish } from '../menu-cache/cached-menu';
import { listUntranslatedMarks, MarkedText, type TextMark } from '../menu/marked-text';
import type { DishReason } from '../rating/rate-dish';
import { getFieldText, getFieldTranslation, translateRange, type DishField } from '../rating/text-ranges';

interface DishFieldTextProps extends TextProps {
  dish: CachedDish;
  reasons: readonly DishReason[];
  field: DishField['field'];
  /** The ingredient's index. */
  index?: number;
  isOriginal?: boolean;
}

/** One field of a dish, translated or original, with the words that caused the verdict highlighted. */
export function DishFieldText({
  dish,
  reasons,
  field,
  index = 0,
  isOriginal,
  ...textProps
}: DishFieldTextProps): ReactElement | null {
  const originalText = getFieldText(dish, { field, index });
  if (originalText === '') return null;
  const originalMarks = reasons.flatMap(({ span, status }): TextMark[] =>
    span?.field === field && span.index === index ? [{ start: span.start, end: span.end, kind: status }] : [],
  );
  const translation = isOriginal ? undefined : getFieldTranslation(dish, { field, index });
  if (!translation) return <MarkedText {...textProps} text={originalText} marks={originalMarks} />;

  const translatedMarks = originalMarks.flatMap((mark) =>
    translateRange(mark, translation).map((range) => ({ ...mark, ...range })),
  );
  return (
    <MarkedText
      {...textProps}
      text={translation.text}
      marks={[...listUntranslatedMarks(translation.unknownRanges), ...translatedMarks]}
    />
  );
}
