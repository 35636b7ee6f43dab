import { CONTROL_ICONS } from '../../constants/controlIcons';
import type { Layout } from '../../types/layout';
import { filterByQuery } from '../text';

/**
 * Returns the names of the icons that match `query`. The labels that `layouts` give an icon count
 * as its keywords, so "delete" finds the trash can. Matches by name come first.
 */
export function searchIcons(
  query: string,
  layouts: readonly Layout[],
): string[] {
  const controls = layouts.flatMap(layout => layout.controls);
  return [
    ...new Set([
      ...filterByQuery(Object.keys(CONTROL_ICONS), query, name => name),
      ...filterByQuery(controls, query, ({ label }) => label).flatMap(
        ({ icon }) => icon ?? [],
      ),
    ]),
  ];
}
