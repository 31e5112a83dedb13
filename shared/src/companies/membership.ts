import * as z from 'zod';
import { Id } from '../validation/fields.ts';

export const MemberRole = z.enum(['admin', 'broker']);
export type MemberRole = z.output<typeof MemberRole>;

export const Membership = z.object({ companyId: Id, name: z.string().describe('The company’s'), role: MemberRole });
export type Membership = z.output<typeof Membership>;
