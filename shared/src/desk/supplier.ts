import * as z from 'zod';
import { PageQuery } from '../http/page.ts';
import { Id, Instant, text } from '../validation/fields.ts';

/** Who offers a listing. */
export const Supplier = z.object({ id: Id, name: z.string() });
export type Supplier = z.output<typeof Supplier>;

export const SupplierGroup = Supplier.extend({ count: z.int(), oldestSubmittedAt: Instant });
export type SupplierGroup = z.output<typeof SupplierGroup>;

export const QueueFilter = z.object({
  q: text(200).optional().describe('Words of the title, address, cadastral number or supplier’s name'),
  supplierId: Id.optional(),
});
export type QueueFilter = z.output<typeof QueueFilter>;

export const QueueQuery = PageQuery.extend(QueueFilter.shape);
export type QueueQuery = z.output<typeof QueueQuery>;
