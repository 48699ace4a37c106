import { useReview } from '../hooks/useReview';
import type { OpenList } from '../importFlow';
import { ImportPreview } from '../preview/ImportPreview';
import { ImportSummary } from '../preview/ImportSummary';
import { ImportProgress } from './ImportFrame';

/** A list that has been read: its preview, the saving, and the summary. */
export function ImportReview({ open }: { open: OpenList }) {
  const review = useReview(open);
  const { outcome, saved, plan } = review;
  if (outcome) return <ImportSummary open={open} outcome={outcome} onMend={review.mendTheRest} />;
  if (saved !== null)
    return <ImportProgress label="Saving" share={saved} note="If the app closes now, either every row is saved or none." />;
  if (!plan) return <ImportProgress label="Comparing with your stock" share={1} note="Nothing is saved until you apply it." />;
  return <ImportPreview open={open} plan={plan} review={review} />;
}
