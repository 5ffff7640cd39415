import type { Template } from '../../../domain/records/letter';

/** The parts of a template that reviewing its import changes. */
export type Reviewed = Pick<Template, 'body' | 'importReview' | 'logoUri' | 'footer'>;

export type ReviewProps = { template: Reviewed; onChange: (patch: Partial<Reviewed>) => void };
