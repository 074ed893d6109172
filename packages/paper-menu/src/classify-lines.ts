import type { LanguageCode } from '@menu/food';
import { extractLineFeatures, type LineFeatures } from './line-features';
import { detectMenuStyle, type MenuStyle } from './menu-style';
import type { LineRole, PaperLine, SourceLine } from './paper-line';

interface LineContext {
  line: LineFeatures;
  nextLine: LineFeatures | undefined;
  /** The lines of the dish above `line`. Empty after a heading. */
  dishLines: readonly LineFeatures[];
  style: MenuStyle;
}

function startsMidPhrase(line: LineFeatures, style: MenuStyle): boolean {
  return (
    (style.hasCapitalisedNames && line.startsInLowerCase) || (line.startsWithConnective && !line.hasPrice)
  );
}

/** Evidence from the wording, which holds in any layout. */
function continuesText({ line, dishLines, style }: LineContext): boolean {
  const previousLine = dishLines[dishLines.length - 1];
  if (!previousLine) return false;
  if (!line.hasWords) return !line.isUnreadable;
  if (line.hasPrice && dishLines.some(({ hasPrice }) => hasPrice)) return false;
  const isInNewDishParagraph =
    line.startsParagraph && style.hasParagraphPerDish && style.pricePosition !== 'first_line';
  if (isInNewDishParagraph) return false;
  return startsMidPhrase(line, style) || (previousLine.endsMidPhrase && !line.startsParagraph);
}

function isHeading({ line, nextLine, dishLines, style }: LineContext): boolean {
  if (line.hasPrice || line.isUnreadable || !line.isShort || !nextLine) return false;
  if (line.hasHeadingMarkup || line.isHeadingWord) return true;
  if (!nextLine.hasWords || (startsMidPhrase(nextLine, style) && !nextLine.startsParagraph)) return false;
  if (line.isLarge && line.startsParagraph) return true;
  // Where every dish has its price on its first line, an unpriced line that follows no dish is not one.
  if (style.pricePosition === 'first_line' && (line.startsParagraph || dishLines.length === 0)) {
    return !line.isProse && (nextLine.hasPrice || nextLine.startsParagraph || nextLine.isHeadingWord);
  }
  const namesAreDistinct =
    !style.hasUpperCaseNames || (style.pricePosition === 'first_line' && !style.hasParagraphPerDish);
  return line.isUpperCase && namesAreDistinct;
}

/** Evidence from the menu's layout. */
function continuesLayout({ line, dishLines, style }: LineContext): boolean {
  const [nameLine] = dishLines;
  if (!nameLine) return false;
  const isDishPriced = dishLines.some(({ hasPrice }) => hasPrice);
  if (line.hasPrice)
    return (
      !isDishPriced &&
      !line.startsParagraph &&
      (style.pricePosition === 'last_line' || style.hasParagraphPerDish)
    );
  if (line.startsParagraph)
    return line.isProse && style.pricePosition === 'first_line' && dishLines.length === 1;
  if (line.isIndented || (style.hasParagraphPerDish && nameLine.startsParagraph)) return true;
  if (style.hasUpperCaseNames && nameLine.isUpperCase && !line.isUpperCase) return true;
  const resemblesName = line.isShort && !line.isProse;
  if (style.hasLinePerDish && resemblesName) return false;
  if (style.pricePosition === (isDishPriced ? 'first_line' : 'last_line')) return true;
  return line.isProse && !nameLine.isProse;
}

function classifyLine(context: LineContext): LineRole {
  if (continuesText(context)) return 'description';
  if (isHeading(context)) return 'heading';
  return continuesLayout(context) ? 'description' : 'dish';
}

/** Gives every line a role. No line is removed or reworded, so that the diner can review the result. */
export function classifyLines(sourceLines: readonly SourceLine[], language: LanguageCode): PaperLine[] {
  const lines = sourceLines.map((line) => extractLineFeatures(line, language));
  const style = detectMenuStyle(lines);
  let dishLines: LineFeatures[] = [];
  return lines.map((line, index) => {
    const role = classifyLine({ line, nextLine: lines[index + 1], dishLines, style });
    if (role === 'description') dishLines.push(line);
    else dishLines = role === 'dish' ? [line] : [];
    return { text: line.text, role, isUnreadable: line.isUnreadable ?? false };
  });
}
