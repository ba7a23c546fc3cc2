import { useState } from 'react';
import { useAnswer } from '@/data';
import { LoadingScreen } from '@/ui';
import { Counting } from './Counting';
import { Review } from './Review';

export function StocktakeScreen({ id }: { id: string }) {
  const stocktake = useAnswer('stocktakes.get', { id });
  const [isReviewing, setReviewing] = useState(false);
  if (!stocktake.data) return <LoadingScreen title="Stocktake" back="/stocktakes" from={stocktake} />;
  if (isReviewing || stocktake.data.status !== 'counting')
    return <Review stocktake={stocktake.data} onCountMore={() => setReviewing(false)} />;
  return <Counting stocktake={stocktake.data} onReview={() => setReviewing(true)} />;
}
