/** Strongest first. */
export const categories = ['Pro', 'A', 'B', 'C', 'D', 'E'] as const;
export type Category = (typeof categories)[number];

export interface CategoryRange {
  catMin: Category;
  catMax: Category;
}

/** How many categories `category` stands above `other`; negative when below. */
export function categoriesAbove(category: Category, other: Category): number {
  return categories.indexOf(other) - categories.indexOf(category);
}

/** A range may be given in either order; it is kept with its strongest end first. */
export function orderedRange(
  first?: Category | null,
  second?: Category | null,
): CategoryRange {
  const [one, other] = [first ?? 'Pro', second ?? 'E'];
  return categoriesAbove(one, other) >= 0
    ? {catMin: one, catMax: other}
    : {catMin: other, catMax: one};
}

export function inRange(category: Category, range: CategoryRange): boolean {
  const {catMin, catMax} = orderedRange(range.catMin, range.catMax);
  return (
    categoriesAbove(catMin, category) >= 0 &&
    categoriesAbove(category, catMax) >= 0
  );
}
