/** What the clients observed during a run. The audit compares it with the database. */
export function createJournal(onViolation) {
  const expectedRows = [];
  const violations = [];
  const faultCounts = {};
  return {
    expectedRows,
    violations,
    faultCounts,
    /** Records an acknowledged write: at the end, `table` must have a row with these `columns`. */
    expectRow: (table, columns) => void expectedRows.push({ table, columns }),
    addViolation(rule, detail) {
      violations.push({ rule, detail });
      onViolation?.({ rule, detail });
    },
    countFault(name) {
      faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    },
  };
}
