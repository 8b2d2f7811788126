import type { Ingredient, Recipe } from '@/services/api/types';

import { LIST_LIMITS } from './listLimits';
import { formatNumber } from './numbers';
import type { ParsedItem } from './quantity';
import { normalizeText, truncateText } from './text';

interface Measure {
  amount: number;
  unit: string | null;
}

const SUBUNITS = new Map<string | null, string>([
  ['kg', 'g'],
  ['l', 'ml'],
]);
const SUBUNITS_PER_UNIT = 1000;
const MIN_AMOUNT = 0.1;
const COUNTABLE_UNIT_PATTERN =
  /^(bunch|pinch|can|clove|cup|handful|pack|sheet|slice|sprig|stalk|tin)(?:e?s)?$/;

function convertToSubunit(measure: Measure): Measure {
  const subunit = SUBUNITS.get(measure.unit);
  return subunit ? { amount: measure.amount * SUBUNITS_PER_UNIT, unit: subunit } : measure;
}

function scaleMeasure({ amount, unit }: Measure, factor: number): Measure {
  if (factor === 1) return { amount, unit };
  const exact = { amount: amount * factor, unit };
  const scaled = exact.amount < 1 ? convertToSubunit(exact) : exact;
  // toPrecision removes the binary error that would round an exact half down.
  const tenths = Math.round(Number((scaled.amount * 10).toPrecision(12)));
  return { amount: Math.max(tenths / 10, MIN_AMOUNT), unit: scaled.unit };
}

function inflectUnit(unit: string, amount: number): string {
  const singular = COUNTABLE_UNIT_PATTERN.exec(unit)?.[1];
  if (!singular) return unit;
  if (amount <= 1) return singular;
  return singular.endsWith('ch') ? `${singular}es` : `${singular}s`;
}

function formatMeasure({ amount, unit }: Measure): string {
  const formattedAmount = formatNumber(amount);
  return unit ? `${formattedAmount} ${inflectUnit(unit, amount)}` : formattedAmount;
}

/** Sums the measures whose units convert into each other, and keeps the others apart. */
function sumMeasures(measures: Measure[]): Measure[] {
  const sums = new Map<string, Measure>();
  for (const measure of measures) {
    const converted = convertToSubunit(measure);
    const unitKey = inflectUnit(converted.unit ?? '', 1);
    const sum = sums.get(unitKey);
    sums.set(
      unitKey,
      sum ? { ...converted, amount: convertToSubunit(sum).amount + converted.amount } : measure,
    );
  }
  return [...sums.values()];
}

/** Formats the total of `ingredients` times `factor`; null when none of them has an amount. */
export function formatScaledQuantity(ingredients: Ingredient[], factor: number): string | null {
  const measures = ingredients.flatMap(({ amount, unit }) => (amount === null ? [] : [{ amount, unit }]));
  const parts = sumMeasures(measures).map((measure) => formatMeasure(scaleMeasure(measure, factor)));
  return parts.length > 0 ? parts.join(' + ') : null;
}

/** Converts `recipe` to list items for `servings`. Rows that name one ingredient become one item. */
export function buildRecipeItems(
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
  servings: number,
): ParsedItem[] {
  const groups = new Map<string, { name: string; rows: Ingredient[] }>();
  for (const ingredient of recipe.ingredients) {
    const nameKey = normalizeText(ingredient.name);
    const group = groups.get(nameKey) ?? { name: ingredient.name.trim(), rows: [] };
    group.rows.push(ingredient);
    groups.set(nameKey, group);
  }
  return [...groups.values()].map(({ name, rows }) => {
    const quantity = formatScaledQuantity(rows, servings / recipe.servings);
    return {
      text: truncateText(name, LIST_LIMITS.itemTextLength),
      quantity: quantity && truncateText(quantity, LIST_LIMITS.quantityLength),
    };
  });
}
