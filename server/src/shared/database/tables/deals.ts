export interface DealsTables {}
