/** Finds the unknowns that come closest to satisfying many weighted linear equations. */
export class LeastSquares {
  /** The normal equations: a row for each unknown, whose last column is the right-hand side. */
  private readonly rows: Float64Array[];

  constructor(unknownCount: number) {
    this.rows = Array.from({ length: unknownCount }, () => new Float64Array(unknownCount + 1));
  }

  /** Asks that the sum of each coefficient times its unknown equals `value`. */
  addEquation(coefficients: readonly number[], value: number, weight: number): void {
    const terms = [...coefficients, value];
    const termCount = terms.length;
    this.rows.forEach((row, rowIndex) => {
      const factor = weight * (terms[rowIndex] ?? 0);
      if (factor === 0) return;
      for (let column = 0; column < termCount; column++) {
        row[column] = (row[column] ?? 0) + factor * (terms[column] ?? 0);
      }
    });
  }

  /** Uses Gauss-Jordan elimination. The equations must determine every unknown. */
  solveUnknowns(): number[] {
    const { rows } = this;
    rows.forEach((pivotRow, pivotIndex) => {
      for (const row of rows) {
        if (row === pivotRow) continue;
        const factor = (row[pivotIndex] ?? 0) / (pivotRow[pivotIndex] ?? 0);
        for (let column = pivotIndex; column <= rows.length; column++) {
          row[column] = (row[column] ?? 0) - factor * (pivotRow[column] ?? 0);
        }
      }
    });
    return rows.map((row, rowIndex) => (row[rows.length] ?? 0) / (row[rowIndex] ?? 0));
  }
}
