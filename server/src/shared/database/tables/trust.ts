export interface TrustTables {}
