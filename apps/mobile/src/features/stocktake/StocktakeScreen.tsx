import { useState } from 'react';
import { useAnswer } from '@/data';
import { Loaded, Screen } from '@/ui';
import { Counting } from './Counting';
import { Review } from './Review';

export function StocktakeScreen({ id }: { id: string }) {
  const stocktake = useAnswer('stocktakes.get', { id });
  const [isReviewing, setReviewing] = useState(false);
  if (!stocktake.data)
    return (
      <Screen title="Stocktake" back="/stocktakes">
        <Loaded from={stocktake}>{() => null}</Loaded>
      </Screen>
    );
  if (isReviewing || stocktake.data.status !== 'counting')
    return <Review stocktake={stocktake.data} onCountMore={() => setReviewing(false)} />;
  return <Counting stocktake={stocktake.data} onReview={() => setReviewing(true)} />;
}
