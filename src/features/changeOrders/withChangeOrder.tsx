import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { getJobUrl } from '../../common/navigation/routes';
import type { ChangeOrder } from '../../domain/changeOrder/changeOrder';

export interface ChangeOrderProps {
  changeOrder: ChangeOrder;
}

/** Creates a screen for the change order that the URL names. An unknown id leads to the Unexpected tab. */
export function withChangeOrder(Content: ComponentType<ChangeOrderProps>): () => ReactNode {
  return function ChangeOrderRoute() {
    const { changeOrderId } = useLocalSearchParams<{ changeOrderId: string }>();
    const { job, changeOrders } = useJobRecord();
    const changeOrder = changeOrders.find(({ id }) => id === changeOrderId);
    if (!changeOrder) return <Redirect href={getJobUrl(job.id, 'unexpected')} />;
    return <Content key={changeOrder.id} changeOrder={changeOrder} />;
  };
}
