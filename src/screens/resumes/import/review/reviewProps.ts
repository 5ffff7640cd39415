import type { Review } from '../../../../importers/resume/review/review';

export interface ReviewProps {
  review: Review;
  onChange: (review: Review) => void;
}
