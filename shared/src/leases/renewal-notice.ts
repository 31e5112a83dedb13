/** An owner must hear of a wish to renew in time to look for another tenant. */
const USUAL_MONTHS = 2;

/** How long before the end a tenant must ask to renew. The contract's clause and the lease's reminder both follow it. */
export function renewalNoticeMonths(noticeMonths: number | null): number {
  return noticeMonths === null || noticeMonths === 0 ? USUAL_MONTHS : noticeMonths;
}
