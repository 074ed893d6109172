import type { ColumnRole, DeclaredAllergens } from '@menu/contract';
import type { AllergenNameResolver } from '../cells/allergen-names';

export interface Column {
  header: string;
  role: ColumnRole;
}

export interface TableContext {
  columns: Column[];
  language: string | undefined;
  currency: string | undefined;
  resolveAllergenName: AllergenNameResolver;
  /** What the sheet declares for every dish. */
  menuDeclaration: DeclaredAllergens;
}

/** A row whose cells are addressed by the role of their column. */
export class TableRow {
  constructor(
    readonly rowNumber: number,
    readonly cells: string[],
    private readonly columns: Column[],
  ) {}

  /** The untrimmed cells of every column that has `role`. */
  listCells(role: ColumnRole): string[] {
    return this.cells.filter((_, columnIndex) => this.columns[columnIndex]?.role === role);
  }

  getText(role: ColumnRole): string {
    return this.listCells(role)
      .map((cell) => cell.trim())
      .join(' ')
      .trim();
  }
}
