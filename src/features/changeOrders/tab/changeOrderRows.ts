import type { ChangeOrder, ChangeOrderStatus } from '../../../domain/changeOrder/changeOrder';
import { defineMessage, type Message, type Translator } from '../../../domain/text/translation';

const SECTIONS: { title: Message<'count'>; statuses: ChangeOrderStatus[] }[] = [
  { title: defineMessage('Pending ({count})'), statuses: ['pending'] },
  { title: defineMessage('Authorized ({count})'), statuses: ['authorized'] },
  { title: defineMessage('Declined or voided ({count})'), statuses: ['declined', 'voided'] },
];

export type ChangeOrderListRow = { key: string } & (
  { type: 'heading'; title: string } | { type: 'changeOrder'; changeOrder: ChangeOrder }
);

/** Lists what needs an answer first, and the newest first within each section. One section needs no heading. */
export function listSectionRows(
  changeOrders: readonly ChangeOrder[],
  t: Translator,
): ChangeOrderListRow[] {
  return SECTIONS.flatMap(({ title, statuses }): ChangeOrderListRow[] => {
    const rows = changeOrders
      .filter(({ status }) => statuses.includes(status))
      .map((changeOrder) => ({ type: 'changeOrder' as const, key: changeOrder.id, changeOrder }))
      .toReversed();
    if (rows.length === 0 || rows.length === changeOrders.length) return rows;
    return [
      { type: 'heading', key: statuses.join(), title: t(title, { count: rows.length }) },
      ...rows,
    ];
  });
}
