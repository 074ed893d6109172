import type { ReactElement } from 'react';
import { Text as TextSpan } from 'react-native';
import { createStyles, Text, type TextProps } from '../../ui';
import type { TextRange } from '../rating/text-ranges';

export interface TextMark extends TextRange {
  kind: 'untranslated' | 'yellow' | 'red';
}

/** Later styles override earlier ones. */
const MARK_KINDS = ['untranslated', 'yellow', 'red'] as const;

export function listUntranslatedMarks(unknownRanges: readonly [number, number][] = []): TextMark[] {
  return unknownRanges.map(([start, end]) => ({ start, end, kind: 'untranslated' }));
}

interface MarkedTextProps extends TextProps {
  text: string;
  marks: readonly TextMark[];
}

/** Text with highlighted and untranslated ranges, which may overlap. */
export function MarkedText({ text, marks, ...textProps }: MarkedTextProps): ReactElement {
  const styles = useStyles();
  const offsets = [...new Set([0, ...marks.flatMap(({ start, end }) => [start, end])])].sort(
    (left, right) => left - right,
  );
  return (
    <Text {...textProps}>
      {offsets.map((offset, index) => {
        const segment = text.slice(offset, offsets[index + 1]);
        const kinds = MARK_KINDS.filter((kind) =>
          marks.some((mark) => mark.kind === kind && mark.start <= offset && offset < mark.end),
        );
        if (kinds.length === 0) return segment;
        return (
          <TextSpan key={offset} style={kinds.map((kind) => styles[kind])}>
            {segment}
          </TextSpan>
        );
      })}
    </Text>
  );
}

const useStyles = createStyles(({ tones }) => ({
  untranslated: { fontStyle: 'italic', textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  yellow: { fontWeight: '600', color: tones.yellow.foreground, backgroundColor: tones.yellow.background },
  red: { fontWeight: '700', color: tones.red.foreground, backgroundColor: tones.red.background },
}));
