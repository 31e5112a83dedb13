export interface InvestmentTables {}
