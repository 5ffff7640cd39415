import { z } from 'zod';
import { imageSchema, openObject, stampShape } from './common';

const detailsShape = {
  fullName: z.string().optional(),
  address: z.string().optional(),
  city: z.string().optional(),
  phone: z.string().optional(),
  email: z.string().optional(),
  bank: z.string().optional(),
  tax: z.string().optional(),
};
export type SenderDetails = z.infer<z.ZodObject<typeof detailsShape>>;

/** Someone whom letters are written as. */
export const senderSchema = openObject({
  ...stampShape,
  ...detailsShape,
  /** What the user calls it, such as "Club". It never prints. */
  name: z.string(),
  logoUri: imageSchema.optional(),
  signatureUri: imageSchema.optional(),
});
export type Sender = z.infer<typeof senderSchema>;
